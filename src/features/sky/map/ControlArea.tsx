import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ControlAreaName } from './controlAreas';
import { useSkyView } from './skyViewContext';

interface Props {
  name: ControlAreaName;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Floats controls over the map and keeps labels and the Aim arrow clear of them. It must be the map's sibling. */
export function ControlArea({ name, style, children }: Props) {
  const { loop } = useSkyView();
  useEffect(() => () => loop.setControlArea(name, undefined), [loop, name]);
  return (
    <View
      testID={`sky-${name}-area`}
      onLayout={(event) => loop.setControlArea(name, event.nativeEvent.layout)}
      style={[styles.area, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
});
