import { type ComponentProps, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { FADE_DURATION_MS } from '@/theme/tokens';

import { AppText } from './AppText';

/** The heading of a sheet or dialog. It takes the screen reader's focus after the overlay has faded in. */
export function OverlayTitle(textProps: ComponentProps<typeof AppText>) {
  const { screenReader } = useApp().services;
  const title = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => title.current && screenReader.focusView(title.current), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return <AppText ref={title} accessible role="heading" {...textProps} />;
}
