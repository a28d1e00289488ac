import { createBundledData } from '@/data/bundledData';
import type { Services } from '@/services/services';

import { createChartStores } from './charts/chartStores';
import { createEntitlementStore } from './entitlementStore';
import { createEnvironmentStore } from './environmentStore';
import { createLocationStore } from './locationStore';
import { createPersistence } from './persistence';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';
import { createSkyStore } from './skyStore';
import { createUsageRecorder } from './usageStatistics';
import { createWidgetStore } from './widgetStore';

/** Creates the stores and restores them from storage. It reads no asset and makes no request. */
export async function createAppModel(services: Services) {
  const data = createBundledData(services.readAssetBytes);
  const persistence = createPersistence(services);
  const [settings, location, entitlement, reminders] = await Promise.all([
    createSettingsStore(persistence),
    createLocationStore(persistence, services, data.gazetteer),
    createEntitlementStore(persistence, services),
    createReminderStore(persistence, services),
  ]);
  const environment = createEnvironmentStore(services);
  const recordUsage = createUsageRecorder(persistence, services, settings);
  const chartStores = await createChartStores(persistence, services, { data, entitlement, recordUsage });

  return {
    services,
    data,
    stores: {
      ...chartStores,
      entitlement,
      environment,
      location,
      reminders,
      saveStatus: persistence.saveStatus,
      settings,
      sky: createSkyStore(),
      widgets: createWidgetStore(),
    },
    recordUsage,
  };
}

export type AppModel = Awaited<ReturnType<typeof createAppModel>>;
