import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  readonly value: Value;
  readonly label: string;
  readonly leading?: ReactNode;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, segments, selectedValue, onChange }: Props<Value>) {
  const palette = usePalette();
  const selectedColors = { backgroundColor: palette.accentTint, borderColor: palette.accentCardBorder };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: palette.cardFill }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected ? selectedColors : { borderColor: palette.transparent }]}
          >
            {segment.leading}
            <AppText variant={isSelected ? 'label' : 'body'} tone={isSelected ? 'highlight' : 'muted'}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.tile + 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
});
