import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Viewport } from '@/core/sky/projection';

/** Returns a view's size in whole points, null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Viewport | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Viewport | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A screen that another one covers can report an empty layout.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, handleLayout];
}
