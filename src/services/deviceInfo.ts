export interface DeviceDetails {
  readonly platform: 'ios' | 'android';
  readonly osVersion: string;
  readonly model: string;
}

export interface FormatPreferences {
  readonly uses24HourClock: boolean;
  readonly usesMiles: boolean;
}

export interface DeviceInfo {
  readonly appVersion: string;
  readonly details: DeviceDetails;
  getFormatPreferences(): FormatPreferences;
}
