import type { StoreApi } from 'zustand';

import { createObservingSite } from '@/core/astronomy/observingSite';
import { describePlanPlace } from '@/core/reminders/planPlace';
import { getUtcDate } from '@/core/time/localDates';
import { NO_PLACE_CONTENT } from '@/core/widgets/widgetContent';
import type { WidgetEntry } from '@/core/widgets/widgetSchema';
import { generateWidgetEntries, getTimelineSearchWindow } from '@/core/widgets/widgetTimeline';
import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import type { LocationState } from './locationStore';
import type { SettingsState } from './settingsStore';
import { type EventSearchContext, findEventsInSlices, yieldInForeground } from './slicedEventSearch';
import type { WidgetState } from './widgetStore';

/** The part of `AppModel` that widget updates use. */
interface WidgetContext extends EventSearchContext {
  readonly services: Pick<Services, 'logError' | 'widgets'>;
  readonly stores: EventSearchContext['stores'] & {
    readonly location: StoreApi<LocationState>;
    readonly settings: StoreApi<SettingsState>;
    readonly widgets: StoreApi<WidgetState>;
  };
}

/** About 1 km, so that the noise of a device fix causes no rebuild. */
const COORDINATE_DECIMAL_COUNT = 2;

/** Returns a key that changes when the entries must be rebuilt: with any of their inputs, and daily. */
function getBuildKey({ environment, location, widgets }: WidgetContext['stores']): string {
  const { nowMs, phoneTimeZone, uses24HourClock } = environment.getState();
  const { ownPlace } = location.getState();
  const placeFields = ownPlace && [
    ownPlace.latitudeDeg.toFixed(COORDINATE_DECIMAL_COUNT),
    ownPlace.longitudeDeg.toFixed(COORDINATE_DECIMAL_COUNT),
    ownPlace.label,
    ownPlace.timeZone,
    ownPlace.bortle,
  ];
  const { retryCount } = widgets.getState();
  return JSON.stringify([placeFields, getUtcDate(nowMs), phoneTimeZone, uses24HourClock, retryCount]);
}

/** Builds the entries for the own place in slices. Returns null once `signal` is aborted. */
async function buildEntries(context: WidgetContext, signal: AbortSignal): Promise<WidgetEntry[] | null> {
  const { environment, location } = context.stores;
  await yieldInForeground(environment);
  if (signal.aborted) return null;
  const { nowMs, phoneTimeZone, uses24HourClock } = environment.getState();
  const { ownPlace } = location.getState();
  if (!ownPlace) return [{ startMs: nowMs, content: NO_PLACE_CONTENT }];

  const searchWindow = getTimelineSearchWindow(nowMs);
  const events = await findEventsInSlices(context, ownPlace, searchWindow, signal);
  if (!events) return null;
  const ephemeris = await context.data.loadEphemeris(searchWindow);
  const site = createObservingSite(ownPlace);
  const placeName = describePlanPlace(ownPlace, phoneTimeZone, searchWindow);
  const entries: WidgetEntry[] = [];
  for (const entry of generateWidgetEntries(ephemeris, { site, placeName, events, uses24HourClock, nowMs })) {
    entries.push(entry);
    await yieldInForeground(environment);
    if (signal.aborted) return null;
  }
  return entries;
}

function startBuild(context: WidgetContext) {
  const abortController = new AbortController();
  const pendingEntries = buildEntries(context, abortController.signal);
  return { key: getBuildKey(context.stores), abortController, pendingEntries };
}

/** Publishes the widget timeline after the first frame, and again whenever its content or palette changes. */
export function startWidgetUpdates(context: WidgetContext): Unsubscribe {
  const { services, stores } = context;
  let build = startBuild(context);

  async function publishBuild(): Promise<void> {
    const { abortController, pendingEntries } = build;
    try {
      const entries = await pendingEntries;
      if (!entries || abortController.signal.aborted) return;
      await services.widgets.publishTimeline({ entries, isNightMode: stores.settings.getState().nightMode });
      stores.widgets.setState({ entries, hasUpdateFailed: false });
    } catch (error) {
      services.logError('Updating widgets', error);
      stores.widgets.setState({ hasUpdateFailed: true });
    }
  }

  function rebuildIfStale(): void {
    if (getBuildKey(stores) === build.key) return;
    build.abortController.abort();
    build = startBuild(context);
    void publishBuild();
  }

  void publishBuild();
  return combineSubscriptions(
    () => build.abortController.abort(),
    stores.location.subscribe(rebuildIfStale),
    stores.widgets.subscribe(rebuildIfStale),
    stores.environment.subscribe((state, previous) => {
      const { hasUpdateFailed, retryUpdate } = stores.widgets.getState();
      if (hasUpdateFailed && state.isInForeground && !previous.isInForeground) retryUpdate();
      rebuildIfStale();
    }),
    stores.settings.subscribe((state, previous) => {
      if (state.nightMode !== previous.nightMode) void publishBuild();
    }),
  );
}
