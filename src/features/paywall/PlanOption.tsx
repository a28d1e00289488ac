import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { describeOffering } from '@/core/entitlements/paywallText';
import type { Offering } from '@/core/entitlements/products';
import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

interface Props {
  offering: Offering;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanOption({ offering, isSelected, disabled, onSelect }: Props) {
  const palette = usePalette();
  const { title, trialLabel, priceLabel } = describeOffering(offering);
  const colors = isSelected
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.cardFill, borderColor: palette.cardBorder };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, colors]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <View style={styles.text}>
        <View style={styles.name}>
          <AppText variant="row">{title}</AppText>
          {trialLabel !== null && (
            <AppText variant="secondary" tone="accent">
              {trialLabel}
            </AppText>
          )}
        </View>
        <AppText variant="row">{priceLabel}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
