import { getCalendars } from 'expo-localization';

import { MS_PER_MINUTE } from '@/core/time/intervals';
import type { Clock } from '@/services/clock';

export const deviceClock: Clock = {
  getTimeMs: () => Date.now(),

  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  subscribeToMinutes(listener) {
    let timer = scheduleTick();

    function scheduleTick(): ReturnType<typeof setTimeout> {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      return setTimeout(() => {
        timer = scheduleTick();
        listener();
      }, delayMs);
    }

    return () => clearTimeout(timer);
  },
};
