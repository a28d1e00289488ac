import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { Banner } from '@/components/Banner';
import type { WidgetEntry } from '@/core/widgets/widgetSchema';
import { findEntryAt, findNextEventEntry } from '@/core/widgets/widgetTimeline';
import { useAppStore } from '@/hooks/useApp';

import { AddWidgetSteps } from './AddWidgetSteps';
import { HomeScreenSection } from './HomeScreenSection';
import { LockScreenSection } from './LockScreenSection';

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

/** Previews this platform's widget sizes from the published `entries`, and says how to add one. */
export function WidgetGuide({ entries }: { entries: readonly WidgetEntry[] }) {
  const navigation = useNavigation();
  const hasOwnPlace = useAppStore('location', ({ ownPlace }) => ownPlace !== null);
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const { content } = findEntryAt(entries, nowMs);

  return (
    <>
      {!hasOwnPlace && (
        <Banner
          icon="location-outline"
          message="Widgets need your location to show your sky."
          action={{
            label: 'Choose a place',
            onPress: () => navigation.navigate('PlacePicker', { purpose: 'own' }),
          }}
        />
      )}
      <HomeScreenSection content={content} nextEventContent={findNextEventEntry(entries, nowMs)?.content} />
      {PLATFORM === 'ios' && <LockScreenSection content={content} />}
      <AddWidgetSteps platform={PLATFORM} />
    </>
  );
}
