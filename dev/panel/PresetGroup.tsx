import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DEFAULT_PALETTE } from '@/theme/palette';
import { RADII, SPACING } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';

interface Props<Preset> {
  title: string;
  presets: Record<string, Preset>;
  onSelect(preset: Preset): void;
}

export function PresetGroup<Preset>({ title, presets, onSelect }: Props<Preset>) {
  const [selectedLabel, setSelectedLabel] = useState(Object.keys(presets)[0]);

  function selectPreset(label: string) {
    setSelectedLabel(label);
    onSelect(presets[label]);
  }

  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {Object.keys(presets).map((label) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={label === selectedLabel}
          onPress={() => selectPreset(label)}
          style={[styles.option, label === selectedLabel && styles.selectedOption]}
        >
          <Text style={styles.optionText}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { ...TEXT_STYLES.overline, width: '100%', color: DEFAULT_PALETTE.information },
  option: { padding: 12, borderRadius: RADII.tile, borderWidth: 1, borderColor: DEFAULT_PALETTE.track },
  selectedOption: { borderColor: DEFAULT_PALETTE.information },
  optionText: { ...TEXT_STYLES.secondary, color: DEFAULT_PALETTE.text },
});
