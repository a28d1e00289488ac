import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { ChartLayers } from '@/core/charts/scene/types';
import { SPACING } from '@/theme/tokens';

export const ALL_LAYERS: ChartLayers = { showLines: true, showNames: true };

export function isOriginalPhoto({ showLines, showNames }: ChartLayers): boolean {
  return !showLines && !showNames;
}

export function LayerToggles({
  layers,
  onChange,
}: {
  layers: ChartLayers;
  onChange(layers: ChartLayers): void;
}) {
  const { showLines, showNames } = layers;
  const isOriginal = isOriginalPhoto(layers);
  const toggles = [
    { label: 'Lines', isOn: showLines, nextLayers: { showLines: !showLines, showNames } },
    { label: 'Names', isOn: showNames, nextLayers: { showLines, showNames: !showNames } },
    { label: 'Original', isOn: isOriginal, nextLayers: { showLines: isOriginal, showNames: isOriginal } },
  ];
  return (
    <View style={styles.row}>
      {toggles.map(({ label, isOn, nextLayers }) => (
        <Button
          key={label}
          role="switch"
          aria-checked={isOn}
          label={label}
          variant={isOn ? 'primary' : 'secondary'}
          size="medium"
          onPress={() => onChange(nextLayers)}
          style={styles.toggle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  toggle: { flexGrow: 1, minWidth: '30%' },
});
