import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { usePremiumStatus } from '@/features/paywall/usePremiumStatus';
import { SPACING } from '@/theme/tokens';

export function PremiumCard() {
  const navigation = useNavigation();
  const { title, detail, actionLabel } = usePremiumStatus();
  return (
    <Card isAccented style={styles.card}>
      <View accessible style={styles.status}>
        <IconBadge name={actionLabel === null ? 'sparkles' : 'sparkles-outline'} />
        <View style={styles.text}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        </View>
      </View>
      {actionLabel !== null && (
        <Button
          label={actionLabel}
          size="pill"
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 12,
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  // The status takes the spare width of a shared line; a button that wraps fills its own line.
  status: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: { flexGrow: 1 },
  text: { flexShrink: 1, gap: 1 },
});
