import type { UsageEvent } from '@/core/backend/usageEvents';

/** The platform, system version, form factor and app version. */
export type DeviceDetails = UsageEvent['device'];

export interface FormatPreferences {
  readonly uses24HourClock: boolean;
  readonly usesMiles: boolean;
  /** 0 for Sunday and 6 for Saturday. */
  readonly firstWeekdayIndex: number;
}

export interface DeviceInfo {
  readonly details: DeviceDetails;
  getFormatPreferences(): FormatPreferences;
}
