import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import { CAPE_TOWN, LONDON, MOAB, SYDNEY, TROMSO } from '@dev/samplePlaces';
import type { Scenario } from '@dev/scenario';
import type { Faults as ServerFaults } from '@dev/standInServer/faults';

const locateAt = (observer: Place): Scenario => ({ location: { status: 'located', observer } });

/** The developer panel's options, by section and label. */
export const SCENARIO_PRESETS: Record<string, Record<string, Scenario>> = {
  Entitlement: {
    Free: { billing: { entitlementSource: 'none' } },
    Subscription: { billing: { entitlementSource: 'subscription' } },
    'Offer code': { billing: { entitlementSource: 'offerCode' } },
    'Legacy Calendar': { billing: { entitlementSource: 'legacyCalendar' } },
    'Legacy unlock': { billing: { entitlementSource: 'legacyUnlock' } },
  },
  Store: {
    Available: { billing: { storeStatus: 'available', isTrialEligible: true } },
    'No free week': { billing: { storeStatus: 'available', isTrialEligible: false } },
    Unavailable: { billing: { storeStatus: 'unavailable' } },
  },
  'Next purchase': {
    Succeeds: { billing: { purchaseOutcome: 'purchased' } },
    Pending: { billing: { purchaseOutcome: 'pending' } },
    Cancelled: { billing: { purchaseOutcome: 'cancelled' } },
    Fails: { billing: { purchaseOutcome: 'failed' } },
  },
  'Next location fix': {
    Device: { location: null },
    ...Object.fromEntries(
      [MOAB, LONDON, SYDNEY, TROMSO, CAPE_TOWN].map((place) => [place.label, locateAt(place)]),
    ),
    Denied: { location: { status: 'denied' } },
    'Services off': { location: { status: 'disabled' } },
    Timeout: { location: { status: 'noFix' } },
  },
  Notifications: {
    Device: { notifierFault: null },
    Denied: { notifierFault: 'denied' },
    'Scheduling fails': { notifierFault: 'failing' },
  },
  'Next photo': {
    Picker: { nextPhoto: null },
    'Starry sample': { nextPhoto: 'sample' },
    Cloudy: { nextPhoto: 'cloudy' },
  },
  Clock: {
    Now: { timeMs: null },
    'In 5 days': { timeMs: Date.now() + 5.1 * MS_PER_DAY },
    'In 8 days': { timeMs: Date.now() + 8 * MS_PER_DAY },
    'August night in Moab': { timeMs: Date.parse('2027-08-06T04:40:00Z') },
    'June solstice': { timeMs: Date.parse('2027-06-21T21:00:00Z') },
  },
  Attitude: {
    Device: { pose: null },
    North: { pose: { altitudeDeg: 30, azimuthDeg: 0 } },
    South: { pose: { altitudeDeg: 30, azimuthDeg: 180 } },
    Overhead: { pose: { altitudeDeg: 90, azimuthDeg: 180 } },
    'No sensors': { pose: 'unavailable' },
  },
  Network: {
    'Wi-Fi': { connectionType: 'wifi', billing: { storeStatus: 'available' } },
    Cellular: { connectionType: 'cellular', billing: { storeStatus: 'available' } },
    Offline: { connectionType: 'none', billing: { storeStatus: 'offline' } },
  },
  Storage: {
    Working: { faults: {} },
    'Disk full': { faults: { isDiskFull: true } },
  },
};

export const SERVER_FAULT_PRESETS: Record<string, ServerFaults> = {
  Normal: { delayMs: 0, errorStatus: null },
  '8 s delay': { delayMs: 8000, errorStatus: null },
  'Status 500': { delayMs: 0, errorStatus: 500 },
  'Status 403': { delayMs: 0, errorStatus: 403 },
};
