import { listAlignmentReferences } from '@/core/pointing/alignmentReferences';
import { LONDON } from '@dev/samplePlaces';
import { MOON, SIRIUS } from '@test/support/skyScenes';

import { loadObservedSky } from '../learning/observingContext';

async function listObjects(timeUtc: string) {
  return listAlignmentReferences(await loadObservedSky(LONDON, timeUtc)).map(({ object }) => object);
}

it('offers Sirius on a January evening', async () => {
  expect(await listObjects('2027-01-08T21:00:00Z')).toContainEqual(SIRIUS);
});

it('offers only the Moon by day, and not the Sun', async () => {
  expect(await listObjects('2027-01-16T14:00:00Z')).toEqual([MOON]);
});
