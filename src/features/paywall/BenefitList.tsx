import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { SPACING } from '@/theme/tokens';

const BENEFITS: readonly { icon: IconName; label: string }[] = [
  { icon: 'images-outline', label: 'Label unlimited sky photos' },
  { icon: 'calendar-outline', label: 'See 30 days of sky events' },
  { icon: 'planet-outline', label: 'Be guided to every planet' },
];

export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }) {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.benefit}>
          <IconBadge name={isUnlocked ? 'checkmark' : icon} size={32} />
          <AppText variant="largeBody" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
