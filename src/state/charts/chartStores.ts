import type { StoreApi } from 'zustand';

import type { BundledData } from '@/data/bundledData';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscriptions';

import type { EntitlementState } from '../entitlementStore';
import type { Persistence } from '../persistence';
import type { RecordUsage } from '../usageStatistics';
import { createChartJobStore } from './chartJobStore';
import { createChartSolver } from './chartSolver';
import { createChartStore } from './chartStore';
import { startUploadQueue } from './uploadQueue';
import { createUploadStore } from './uploadStore';

interface Dependencies {
  readonly data: BundledData;
  readonly entitlement: StoreApi<EntitlementState>;
  readonly recordUsage: RecordUsage;
}

type ChartStores = Awaited<ReturnType<typeof createChartStores>>;

/** Creates the stores of the Charts tab. It reads the upload queue, but no chart. */
export async function createChartStores(
  persistence: Persistence,
  services: Services,
  { data, entitlement, recordUsage }: Dependencies,
) {
  const uploads = await createUploadStore(persistence);
  const charts = createChartStore(persistence, services, uploads);
  const chartJob = createChartJobStore({
    services,
    chartStore: charts,
    solveChart: createChartSolver(services, data),
    recordUsage,
    recordSolvedChart: entitlement.getState().recordSolvedChart,
  });
  return { chartJob, charts, uploads };
}

export function startChartWork({ chartJob, uploads }: ChartStores, services: Services): Unsubscribe {
  void chartJob.getState().recoverPendingPick();
  return startUploadQueue(uploads, services);
}
