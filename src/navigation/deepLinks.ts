import type { NavigationContainerRef } from '@react-navigation/native';

import { parseDeepLink } from '@/core/links/deepLinks';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';
import type { AppModel } from '@/state/appModel';

type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Opens the link or notification that launched the app, and each later one. */
export function startDeepLinks(navigation: Navigation, { services, stores }: AppModel): Unsubscribe {
  const { links, logError, notifier } = services;

  function openCalendar(): void {
    stores.location.getState().browsePlace(null);
    navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
  }

  function openEvent(eventId: string): void {
    navigation.navigate('EventDetail', { eventId });
  }

  function openUrl(url: string | null): void {
    const link = url === null ? null : parseDeepLink(url);
    if (link?.target === 'event') openEvent(link.eventId);
    if (link?.target === 'calendar') openCalendar();
  }

  links.getLaunchUrl().then(openUrl, (error) => logError('Reading the launch URL', error));
  return combineSubscriptions(links.subscribeToUrls(openUrl), notifier.subscribeToTaps(openEvent));
}
