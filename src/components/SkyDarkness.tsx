import { StyleSheet, View } from 'react-native';

import { describeBortleClass } from '@/core/places/bortle';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { BortleGauge } from './BortleGauge';

/** A Bortle class as a gauge, with its name and what a beginner can see under it. */
export function SkyDarkness({ bortle }: { bortle: number }) {
  const { name, meaning } = describeBortleClass(bortle);
  return (
    <View style={styles.container}>
      <View accessible style={styles.titles}>
        <AppText variant="row">{name}</AppText>
        <AppText variant="secondary" tone="muted">
          Bortle {bortle} · estimated
        </AppText>
      </View>
      <BortleGauge bortle={bortle} />
      <AppText variant="secondary" tone="muted">
        {meaning}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
