import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';

import { Row, type RowProps } from './Row';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const SLIDE_DURATION_MS = 160;

interface Props extends Omit<RowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that toggles a setting. The switch is drawn here because the system's cannot follow night mode. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFillBorder }
    : { backgroundColor: palette.cardFill, borderColor: palette.track };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? palette.onAccent : palette.inactiveThumb },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 6, padding: 2, borderRadius: RADII.pill, borderWidth: 1 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
