import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';
import { getUtcDate } from '@/core/time/localDates';

import type { EventKind } from './skyEvent';

/** `geocentricMs` must not depend on the place. `subject` tells apart events of one kind on one date. */
export function createEventId(kind: EventKind, geocentricMs: number, subject?: string): string {
  return [kind, subject, getUtcDate(geocentricMs)].filter(Boolean).join('-');
}

/** Returns the UTC day that `eventId` names, for loading its ephemeris, or null if it names none. */
export function parseEventDay(eventId: string): TimeInterval | null {
  const startMs = Date.parse(/\d{4}-\d{2}-\d{2}$/.exec(eventId)?.[0] ?? '');
  return Number.isNaN(startMs) ? null : { startMs, endMs: startMs + MS_PER_DAY };
}
