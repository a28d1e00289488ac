import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findEventById } from '@/core/events/eventSearch';
import { createEventSceneRequest } from '@/core/events/eventView';
import { computeSeparationDeg } from '@/core/math/vector3';
import type { Place } from '@/core/places/place';
import { getViewDirectionEnu, getViewPosition } from '@/core/sky/camera';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { createSite } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function createRequest(eventId: string, place: Place) {
  const event = findEventById(ephemeris, createSite(place), eventId)!;
  return createEventSceneRequest(
    ephemeris,
    { event, place, framing: 'thumbnail' },
    { width: 56, height: 56 },
  );
}

describe('createEventSceneRequest', () => {
  it.each([
    ['eclipse-sun-2027-08-02', 'sun', 0],
    ['eclipse-moon-2028-12-31', 'moon', 0],
    ['fullMoon-2027-01-22', 'moon', 0],
    ['opposition-mars-2027-02-19', 'mars', 0],
    ['conjunction-jupiter-2027-01-23', 'moon', 0.9],
    ['conjunction-jupiter-2027-01-23', 'jupiter', 0.9],
  ] as const)('frames %s with %s at %s° from the centre', (eventId, bodyId, expectedOffsetDeg) => {
    const { state, camera } = createRequest(eventId, LONDON);

    const offsetDeg = computeSeparationDeg(
      getViewDirectionEnu(camera.orientation),
      state.bodies[bodyId].directionEnu,
    );

    expect(offsetDeg).toBeCloseTo(expectedOffsetDeg, 1);
  });

  it('shows an occultation while the planet is outside the Moon’s disc', () => {
    const { moon, jupiter } = createRequest('conjunction-jupiter-2027-03-19', SYDNEY).state.bodies;

    expect(computeSeparationDeg(moon.directionEnu, jupiter.directionEnu)).toBeGreaterThan(
      moon.angularRadiusDeg,
    );
  });

  it('faces the sky above the horizon for a new Moon', () => {
    const { camera } = createRequest('newMoon-2027-02-06', LONDON);

    expect(getViewPosition(camera.orientation).altitudeDeg).toBeGreaterThan(0);
  });
});
