import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { UsageFeature } from '@/core/backend/usageFeatures';
import { memoizeLoad } from '@/data/memoizeLoad';
import type { Services } from '@/services/services';

import type { Persistence, RecordDefinition } from './persistence';
import type { SettingsState } from './settingsStore';

const INSTALLATION_ID_RECORD: RecordDefinition<string> = {
  key: 'installationId',
  formatVersion: 1,
  schema: z.uuid(),
};

/** Sends one usage event if the user has agreed to statistics. A failed event is dropped. */
export type RecordUsage = (feature: UsageFeature) => void;

export function createUsageRecorder(
  persistence: Persistence,
  { backend, deviceInfo, identifiers, logError }: Services,
  settingsStore: StoreApi<SettingsState>,
): RecordUsage {
  const isEnabled = () => settingsStore.getState().analyticsOn;

  const getDeviceId = memoizeLoad(async () => {
    const storedId = await persistence.readRecord(INSTALLATION_ID_RECORD);
    const installationId = storedId ?? identifiers.createUuid();
    if (!storedId) await persistence.writeRecord(INSTALLATION_ID_RECORD, installationId);
    return identifiers.hashText(installationId);
  });

  async function sendEvent(feature: UsageFeature): Promise<void> {
    const deviceId = await getDeviceId();
    if (isEnabled()) await backend.sendUsageEvent({ feature, deviceId, device: deviceInfo.details });
  }

  return (feature) => {
    if (isEnabled()) sendEvent(feature).catch((error) => logError(`Sending usage event "${feature}"`, error));
  };
}
