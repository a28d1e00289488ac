import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BodyImage } from '@/components/BodyImage';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { BODY_NAMES, isPlanet } from '@/core/astronomy/bodies';
import { createMoonGlyph } from '@/core/astronomy/moonPhase';
import type { BodyVisibility } from '@/core/astronomy/visibility';
import { describeBodyVisibility } from '@/core/astronomy/visibilityText';
import type { Calendar } from '@/core/events/calendar';
import type { Place } from '@/core/places/place';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useStartAim } from '@/features/sky/useStartAim';
import { usePalette } from '@/hooks/usePalette';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { RADII, SPACING } from '@/theme/tokens';

const GLYPH_SIZE = 36;

interface Props {
  calendar: Calendar;
  place: Place;
  isOwnPlace: boolean;
}

export function MoonAndPlanets({ calendar, place, isOwnPlace }: Props) {
  return (
    <Section
      title="Moon and Planets"
      footnote={isOwnPlace ? undefined : 'Aim always points to the sky at your own location.'}
    >
      <RowGroup>
        {calendar.bodies.map((visibility) => (
          <BodyRow key={visibility.bodyId} visibility={visibility} calendar={calendar} place={place} />
        ))}
      </RowGroup>
    </Section>
  );
}

function BodyRow({
  visibility,
  calendar,
  place,
}: Omit<Props, 'isOwnPlace'> & { visibility: BodyVisibility }) {
  const { bodyId } = visibility;
  const startAim = useStartAim();
  const isLocked = useFeatureAccess('planetAim') !== 'granted' && isPlanet(bodyId);
  const { status, statusDetail, notes } = describeBodyVisibility(
    visibility,
    calendar.nowMs,
    useTimeFormat(place),
  );
  const glyph = isPlanet(bodyId) ? { bodyId } : createMoonGlyph(calendar.tonight.moonPhase, place);
  const labelParts = [BODY_NAMES[bodyId], status, statusDetail, ...notes, isLocked ? 'Aim, locked' : 'Aim'];
  return (
    <Row
      aria-label={labelParts.filter(Boolean).join('. ')}
      title={BODY_NAMES[bodyId]}
      subtitle={
        <>
          <AppText variant="secondary" tone={visibility.isVisibleNow ? 'success' : 'muted'}>
            {status}
          </AppText>
          {statusDetail !== null && ` · ${statusDetail}`}
          {notes.map((note) => `\n${note}`)}
        </>
      }
      leading={<BodyImage glyph={glyph} size={GLYPH_SIZE} />}
      trailing={<AimBadge isLocked={isLocked} />}
      onPress={() => startAim({ kind: 'body', id: bodyId })}
    />
  );
}

/** Looks like a button, but the whole row is the control. */
function AimBadge({ isLocked }: { isLocked: boolean }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.accentTint, borderColor: palette.accentBorder }]}>
      {isLocked && <Icon name="lock-closed" size={12} tone="highlight" />}
      <AppText variant="label" tone="highlight">
        Aim
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 64,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
