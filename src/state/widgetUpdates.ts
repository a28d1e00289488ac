import { createObservingSite } from '@/core/astronomy/observingSite';
import { describePlanPlace } from '@/core/reminders/planPlace';
import { getUtcDate } from '@/core/time/localDates';
import { NO_PLACE_CONTENT } from '@/core/widgets/widgetContent';
import type { WidgetEntry } from '@/core/widgets/widgetSchema';
import { generateWidgetEntries, getTimelineSearchWindow } from '@/core/widgets/widgetTimeline';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import type { AppModel } from './appModel';
import { findEventsInSlices, yieldInForeground } from './slicedEventSearch';

/** About 1 km, so that the noise of a device fix causes no rebuild. */
const COORDINATE_DECIMAL_COUNT = 2;

/** Returns a key that changes when the entries must be rebuilt: with any of their inputs, and daily. */
function getBuildKey({ environment, location, widgets }: AppModel['stores']): string {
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
async function buildEntries(appModel: AppModel, signal: AbortSignal): Promise<WidgetEntry[] | null> {
  const { environment, location } = appModel.stores;
  await yieldInForeground(environment);
  if (signal.aborted) return null;
  const { nowMs, phoneTimeZone, uses24HourClock } = environment.getState();
  const { ownPlace } = location.getState();
  if (!ownPlace) return [{ startMs: nowMs, content: NO_PLACE_CONTENT }];

  const searchWindow = getTimelineSearchWindow(nowMs);
  const events = await findEventsInSlices(appModel, ownPlace, searchWindow, signal);
  if (!events) return null;
  const ephemeris = await appModel.data.loadEphemeris(searchWindow);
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

function startBuild(appModel: AppModel) {
  const abortController = new AbortController();
  const pendingEntries = buildEntries(appModel, abortController.signal);
  return { key: getBuildKey(appModel.stores), abortController, pendingEntries };
}

/** Publishes the widget timeline after the first frame, and again whenever its content or palette changes. */
export function startWidgetUpdates(appModel: AppModel): Unsubscribe {
  const { services, stores } = appModel;
  let build = startBuild(appModel);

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
    build = startBuild(appModel);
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
