import type { Place } from '@/core/places/place';

/** Returns a searched place with `fields`; the remaining fields have neutral values. */
export function createPlace(fields: Pick<Place, 'latitudeDeg' | 'longitudeDeg'> & Partial<Place>): Place {
  return {
    id: `sample:${fields.latitudeDeg},${fields.longitudeDeg}`,
    label: 'Sample place',
    region: '',
    timeZone: 'UTC',
    isTimeZoneEstimated: false,
    bortle: 4,
    source: 'search',
    ...fields,
  };
}

export const LONDON = createPlace({
  label: 'London',
  region: 'England, United Kingdom',
  latitudeDeg: 51.5074,
  longitudeDeg: -0.1278,
  timeZone: 'Europe/London',
  bortle: 8,
});

export const SYDNEY = createPlace({
  label: 'Sydney',
  region: 'New South Wales, Australia',
  latitudeDeg: -33.8688,
  longitudeDeg: 151.2093,
  timeZone: 'Australia/Sydney',
  bortle: 7,
});

export const TROMSO = createPlace({
  label: 'Tromsø',
  region: 'Troms, Norway',
  latitudeDeg: 69.6492,
  longitudeDeg: 18.9553,
  timeZone: 'Europe/Oslo',
  bortle: 5,
});

export const MOAB = createPlace({
  label: 'Moab',
  region: 'Utah, United States',
  latitudeDeg: 38.5733,
  longitudeDeg: -109.5498,
  timeZone: 'America/Denver',
  bortle: 3,
});

export const CAPE_TOWN = createPlace({
  label: 'Cape Town',
  region: 'Western Cape, South Africa',
  latitudeDeg: -33.9249,
  longitudeDeg: 18.4241,
  timeZone: 'Africa/Johannesburg',
  bortle: 7,
});
