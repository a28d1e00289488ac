import { describeDaylight } from '@/core/learning/daylightText';
import { LONDON, TROMSO } from '@dev/samplePlaces';

import { loadObservedSky } from './observingContext';

it('returns null after civil dusk', async () => {
  expect(describeDaylight(await loadObservedSky(LONDON, '2027-01-08T17:00:00Z'))).toBeNull();
});

it('gives the date on which the stars return after the midnight sun', async () => {
  expect(describeDaylight(await loadObservedSky(TROMSO, '2027-06-21T22:00:00Z'))).toMatch(
    /come out Aug 1\d at/,
  );
});
