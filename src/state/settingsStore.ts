import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  DEFAULT_LIMIT_MAGNITUDE,
  MAX_LIMIT_MAGNITUDE,
  MIN_LIMIT_MAGNITUDE,
  SKY_STYLE_IDS,
  STAR_SHAPES,
} from '@/core/sky/appearance';

import { type Persistence, persistStore, type RecordDefinition } from './persistence';

const settingsSchema = z.object({
  style: z.enum(SKY_STYLE_IDS),
  starShape: z.enum(STAR_SHAPES),
  nightMode: z.boolean(),
  limitMag: z.number().min(MIN_LIMIT_MAGNITUDE).max(MAX_LIMIT_MAGNITUDE),
  showLines: z.boolean(),
  showLabels: z.boolean(),
  analyticsOn: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  formatVersion: 1,
  schema: settingsSchema,
};

export const DEFAULT_SETTINGS: Settings = {
  style: 'deepSpace',
  starShape: 'dot',
  nightMode: false,
  limitMag: DEFAULT_LIMIT_MAGNITUDE,
  showLines: true,
  showLabels: true,
  analyticsOn: false,
  hasCompletedOnboarding: false,
};

export function createSettingsStore(persistence: Persistence): Promise<StoreApi<SettingsState>> {
  const store = createStore<SettingsState>((set) => ({
    ...DEFAULT_SETTINGS,
    updateSettings: (changes) => set(changes),
  }));
  return persistStore(store, persistence, SETTINGS_RECORD, ({ updateSettings, ...settings }) => settings);
}
