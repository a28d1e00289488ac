import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useContentPadding } from '@/components/Screen';
import { explainEventList } from '@/core/events/calendar';
import type { EventGroup } from '@/core/events/eventGroups';
import type { Place } from '@/core/places/place';
import type { SkyTables } from '@/data/bundledData';
import { ConnectReminderBanner } from '@/features/paywall/ConnectReminderBanner';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { EstimatedTimeZoneBanner } from '@/features/places/EstimatedTimeZoneBanner';
import { StaleLocationBanner } from '@/features/places/StaleLocationBanner';
import { SPACING } from '@/theme/tokens';

import { CalendarHeader } from './CalendarHeader';
import { EventGroupSection } from './EventGroupSection';
import { LockedDays } from './LockedDays';
import { MoonAndPlanets } from './MoonAndPlanets';
import { TodayCard } from './TodayCard';
import { useCalendar } from './useCalendar';

interface Props {
  tables: SkyTables;
  place: Place;
  isOwnPlace: boolean;
}

export const CalendarList = memo(function CalendarList({ tables, ...placeProps }: Props) {
  const calendar = useCalendar(tables, placeProps.place);
  const access = useFeatureAccess('fullCalendar');
  const contentPadding = useContentPadding();
  const laterEventCount = calendar.laterGroups.flatMap((group) => group.events).length;
  const list = useRef<FlashListRef<EventGroup>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={access === 'granted' ? calendar.laterGroups : []}
      keyExtractor={(group) => group.key}
      renderItem={({ item }) => (
        <View style={styles.group}>
          <EventGroupSection group={item} {...placeProps} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.sections}>
          <View style={styles.today}>
            <CalendarHeader calendar={calendar} {...placeProps} />
            {placeProps.isOwnPlace && <StaleLocationBanner />}
            <EstimatedTimeZoneBanner place={placeProps.place} />
            <ConnectReminderBanner />
            <TodayCard calendar={calendar} {...placeProps} />
          </View>
          {calendar.tonightGroups.map((group) => (
            <EventGroupSection key={group.key} group={group} isTonight {...placeProps} />
          ))}
          <MoonAndPlanets calendar={calendar} {...placeProps} />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.sections, styles.group]}>
          {access !== 'granted' && laterEventCount > 0 && (
            <LockedDays access={access} eventCount={laterEventCount} />
          )}
          <AppText variant="secondary" tone="muted" isCentered>
            {explainEventList(calendar)}
          </AppText>
        </View>
      }
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
});

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
  today: { gap: 10 },
  group: { paddingTop: SPACING.lg },
});
