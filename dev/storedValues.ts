import type { Place } from '@/core/places/place';
import { LOCATION_RECORD } from '@/state/locationStore';
import { serializeRecord } from '@/state/persistence';
import { DEFAULT_SETTINGS, type Settings, SETTINGS_RECORD } from '@/state/settingsStore';

/** Returns the storage of a user who finished onboarding. Unless it is a device fix, `place` becomes `manual`. */
export function buildStoredValues(
  place: Place | null,
  settings: Partial<Settings> = {},
): Record<string, string> {
  const ownPlace: Place | null = place && { ...place, source: place.source === 'gps' ? 'gps' : 'manual' };
  return {
    [LOCATION_RECORD.key]: serializeRecord(LOCATION_RECORD, { ownPlace }),
    [SETTINGS_RECORD.key]: serializeRecord(SETTINGS_RECORD, {
      ...DEFAULT_SETTINGS,
      hasCompletedOnboarding: true,
      ...settings,
    }),
  };
}
