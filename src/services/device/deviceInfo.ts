import Constants from 'expo-constants';
import { DeviceType, deviceType, osVersion } from 'expo-device';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '@/services/deviceInfo';

export const deviceInfo: DeviceInfo = {
  details: {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osMajorVersion: Number.parseInt(osVersion ?? '', 10) || 0,
    formFactor: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    appVersion: Constants.expoConfig?.version ?? '',
  },

  getFormatPreferences() {
    const { measurementSystem } = getLocales()[0];
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      uses24HourClock: uses24hourClock ?? false,
      usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
      firstWeekdayIndex: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },
};
