import { hasEnabledReminders, pruneOverrides } from '@/core/reminders/preferences';
import { hasFired } from '@/core/reminders/reminderPlan';
import { getUtcDate } from '@/core/time/localDates';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import type { AppModel } from './appModel';
import type { EnvironmentState } from './environmentStore';
import { createReminderReconciler } from './reminderReconciler';
import type { ReminderState } from './reminderStore';
import { yieldInForeground } from './slicedEventSearch';

function hasRequestChanged(state: ReminderState, previous: ReminderState): boolean {
  return (
    state.preferences !== previous.preferences ||
    (state.permission !== previous.permission && previous.permission !== 'unknown') ||
    state.retryCount !== previous.retryCount
  );
}

function hasEnvironmentChanged(state: EnvironmentState, previous: EnvironmentState): boolean {
  return (
    (state.isInForeground && !previous.isInForeground) ||
    state.phoneTimeZone !== previous.phoneTimeZone ||
    state.uses24HourClock !== previous.uses24HourClock ||
    getUtcDate(state.nowMs) !== getUtcDate(previous.nowMs)
  );
}

/** Reconciles the reminders after the first frame and whenever an input of the plan changes, one run at a time. */
export function startReminderUpdates(appModel: AppModel): Unsubscribe {
  const { clock, logError } = appModel.services;
  const { environment, location, reminders: store } = appModel.stores;
  const abortController = new AbortController();
  const reconcileReminders = createReminderReconciler(appModel, abortController.signal);
  let isRunning = false;
  let isUpdateRequested = false;

  async function runUpdate(): Promise<ReminderState['updateStatus']> {
    try {
      await reconcileReminders();
      return 'idle';
    } catch (error) {
      logError('Updating reminders', error);
      return 'failed';
    }
  }

  async function runRequestedUpdates(): Promise<void> {
    let updateStatus: ReminderState['updateStatus'] = 'idle';
    isRunning = true;
    store.setState({ updateStatus: 'updating' });
    await yieldInForeground(environment);
    while (isUpdateRequested && !abortController.signal.aborted) {
      store.setState({ preferences: pruneOverrides(store.getState().preferences, clock.getTimeMs()) });
      isUpdateRequested = false;
      updateStatus = await runUpdate();
    }
    isRunning = false;
    store.setState({ updateStatus });
  }

  function requestUpdate(): void {
    const { preferences, fireTimesMs, schedule } = store.getState();
    const hasWork =
      hasEnabledReminders(preferences) || Object.keys(fireTimesMs).length > 0 || schedule !== null;
    isUpdateRequested = true;
    if (hasWork && !isRunning) void runRequestedUpdates();
  }

  requestUpdate();
  return combineSubscriptions(
    () => abortController.abort(),
    store.subscribe((state, previous) => {
      if (hasRequestChanged(state, previous)) requestUpdate();
    }),
    location.subscribe((state, previous) => {
      if (state.ownPlace !== previous.ownPlace) requestUpdate();
    }),
    environment.subscribe((state, previous) => {
      const nextFireTimeMs = store.getState().schedule?.reminders[0]?.fireAtMs;
      if (hasEnvironmentChanged(state, previous) || hasFired(nextFireTimeMs, state.nowMs)) requestUpdate();
    }),
  );
}
