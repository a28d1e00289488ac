import { createContext, use, useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Viewport } from '@/core/sky/projection';

import type { LocalSky } from '../useLocalSky';
import type { FrameLoop, FrameOutput } from './frameLoop';

interface SkyView {
  readonly loop: FrameLoop;
  /** The sky on display, updated once a minute. */
  readonly sky: LocalSky;
  readonly viewport: Viewport;
}

/** The content of a `Sheet` renders in a portal, outside this context. */
export const SkyViewContext = createContext<SkyView | null>(null);

export function useSkyView(): SkyView {
  const view = use(SkyViewContext);
  if (!view) throw new Error('useSkyView must be called below SkyViewContext');
  return view;
}

/** Renders whenever the selected value changes, so it suits values that change rarely. */
export function useFrameState<Value>(selectValue: (output: FrameOutput) => Value): Value {
  return useStore(useSkyView().loop.output, selectValue);
}

/** Mirrors a value of each frame into a shared value, without a render. `selectValue` must be stable. */
export function useFrameValue<Value>(selectValue: (output: FrameOutput) => Value): SharedValue<Value> {
  const { output } = useSkyView().loop;
  const sharedValue = useSharedValue(selectValue(output.getState()));

  useEffect(() => {
    // Reading a shared value blocks on the UI thread, so the last value is kept here.
    let lastValue = selectValue(output.getState());
    sharedValue.set(lastValue);
    return output.subscribe((frameOutput) => {
      const value = selectValue(frameOutput);
      if (value !== lastValue) sharedValue.set(value);
      lastValue = value;
    });
  }, [output, selectValue, sharedValue]);

  return sharedValue;
}
