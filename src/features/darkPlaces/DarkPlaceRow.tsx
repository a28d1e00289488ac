import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BortleGauge } from '@/components/BortleGauge';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { describeBortleClass } from '@/core/places/bortle';
import type { DarkPlaceKind, NearbyDarkPlace } from '@/core/places/darkPlaces';
import { describeDarkPlace, formatDistanceAndDirection } from '@/core/places/placeText';
import { SPACING } from '@/theme/tokens';

import { useDistanceUnit } from './useDistanceUnit';

const KIND_ICONS: Record<DarkPlaceKind, IconName> = {
  park: 'trail-sign-outline',
  reserve: 'leaf-outline',
  site: 'moon-outline',
};

export function DarkPlaceRow({ darkPlace, onPress }: { darkPlace: NearbyDarkPlace; onPress(): void }) {
  const { label, kind, bortle } = darkPlace;
  const distanceText = formatDistanceAndDirection(darkPlace, useDistanceUnit());
  const locationText = `${describeDarkPlace(darkPlace).kindLabel} · ${distanceText}`;
  return (
    <Touchable
      aria-label={`${label}. ${locationText}. Bortle ${bortle}, ${describeBortleClass(bortle).name}`}
      onPress={onPress}
      style={styles.row}
    >
      <Card style={styles.card}>
        <IconBadge name={KIND_ICONS[kind]} />
        <View style={styles.text}>
          <AppText variant="row">{label}</AppText>
          <AppText variant="secondary" tone="muted">
            {locationText}
          </AppText>
          <View aria-hidden style={styles.darkness}>
            <BortleGauge bortle={bortle} isCompact />
            <AppText variant="caption" tone="secondary">
              Bortle {bortle}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 1 },
  darkness: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
