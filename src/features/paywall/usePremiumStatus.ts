import { useShallow } from 'zustand/shallow';

import type { Entitlement } from '@/core/entitlements/access';
import { describePremiumStatus, type PremiumStatusText } from '@/core/entitlements/statusText';
import { getLocalDate } from '@/core/time/localDates';
import { formatDate } from '@/core/time/timeText';
import { useAppStore } from '@/hooks/useApp';
import { useTimeFormat } from '@/hooks/useTimeFormat';

/** Describes the current entitlement, with dates in the phone's time zone. */
export function usePremiumStatus(): PremiumStatusText {
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const { getUtcOffsetMs } = useTimeFormat();
  const formatLocalDate = (timeMs: number) => formatDate(getLocalDate(timeMs, getUtcOffsetMs), 'withYear');
  return useAppStore(
    'entitlement',
    useShallow((entitlement: Entitlement) => describePremiumStatus(entitlement, nowMs, formatLocalDate)),
  );
}
