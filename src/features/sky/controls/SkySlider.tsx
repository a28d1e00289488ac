import Slider from '@react-native-community/slider';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';

import { clampValue } from '@/core/math/scalars';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const THUMB_SIZE = 20;
const ANDROID_SEEK_BAR_PADDING = 16;

/** The distance from each end of the slider to the centre of a thumb at that end. */
export const SLIDER_TRACK_INSET = Platform.OS === 'android' ? ANDROID_SEEK_BAR_PADDING : THUMB_SIZE / 2;

interface Props {
  label: string;
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** The change for one screen-reader swipe. */
  accessibilityStep: number;
  /** False if the caller draws a track behind the slider. */
  hasTrack?: boolean;
  onDragStart?(): void;
  onDrag(value: number): void;
  onCommit(value: number): void;
}

/** The native slider reports no release for a screen reader's swipe, so a wrapper handles those. */
export function SkySlider({
  label,
  valueText,
  accessibilityStep,
  hasTrack = true,
  onDragStart,
  onDrag,
  onCommit,
  ...range
}: Props) {
  const palette = usePalette();

  function commitValue(value: number) {
    onDrag(value);
    onCommit(value);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    commitValue(clampValue(range.value + change, range.minimumValue, range.maximumValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          {...range}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={palette.highlight}
          minimumTrackTintColor={hasTrack ? palette.accent : palette.transparent}
          maximumTrackTintColor={hasTrack ? palette.track : palette.transparent}
          onSlidingStart={onDragStart}
          onValueChange={onDrag}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  /** The library styles a wrapper. In a row, Android's view stretches from the thumb's height to the wrapper's. */
  slider: { height: MIN_TOUCH_SIZE, ...(Platform.OS === 'android' && { flexDirection: 'row' }) },
});
