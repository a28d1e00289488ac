import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import type { AppModel } from './appModel';
import { startChartWork } from './charts/chartStores';
import { startEntitlementChecks } from './entitlementStore';
import { startEnvironmentUpdates } from './environmentStore';
import { startLocationUpdates } from './locationStore';
import { startReminderUpdates } from './reminderUpdates';
import { startWidgetUpdates } from './widgetUpdates';

/** Starts everything that keeps the stores current while the app runs. */
export function startBackgroundWork(appModel: AppModel): Unsubscribe {
  const { services, stores, recordUsage } = appModel;
  recordUsage('app.open');
  return combineSubscriptions(
    startEnvironmentUpdates(stores.environment, services),
    startLocationUpdates(stores.location, stores.environment),
    startEntitlementChecks(stores.entitlement, services),
    startReminderUpdates(appModel),
    startWidgetUpdates(appModel),
    startChartWork(stores, services),
  );
}
