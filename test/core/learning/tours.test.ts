import { convertJ2000ToHorizontal } from '@/core/astronomy/earthOrientation';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import { listUpcomingTours, listVisibleTours } from '@/core/learning/tourAvailability';
import { TOUR_STARS } from '@/core/learning/tourContent/tourStars';
import { TOURS } from '@/core/learning/tours';
import type { Place } from '@/core/places/place';
import { createPlace, LONDON, TROMSO } from '@dev/samplePlaces';

import { loadObservingContext } from './observingContext';

const MIDNIGHTS_MS = Array.from({ length: 365 }, (_, dayIndex) => Date.UTC(2027, 0, 1 + dayIndex));

async function listVisibleTourIds(place: Place, timeUtc: string): Promise<string[]> {
  return listVisibleTours(await loadObservingContext(place), Date.parse(timeUtc)).map(({ id }) => id);
}

describe('TOUR_STARS', () => {
  it('has the HIP ID of the star that each key names', async () => {
    const { catalog } = await loadObservingContext(LONDON);

    const names = Object.values(TOUR_STARS).map(({ id }) =>
      catalog.starNames[id]?.replace(' ', '').toLowerCase(),
    );

    expect(names).toEqual(Object.keys(TOUR_STARS).map((key) => key.toLowerCase()));
  });
});

describe('listVisibleTours', () => {
  it.each([50, 0, -35])(
    'has a tour at every midnight of a year at latitude %i° in Bortle 9',
    async (latitudeDeg) => {
      const context = await loadObservingContext(createPlace({ latitudeDeg, longitudeDeg: 0, bortle: 9 }));

      expect(MIDNIGHTS_MS.filter((timeMs) => listVisibleTours(context, timeMs).length === 0)).toEqual([]);
    },
  );

  it('offers each tour at some midnight under a dark sky', async () => {
    const contexts = await Promise.all(
      [40, -35].map((latitudeDeg) => loadObservingContext(createPlace({ latitudeDeg, longitudeDeg: 0 }))),
    );

    const tours = contexts.flatMap((context) =>
      MIDNIGHTS_MS.flatMap((timeMs) => listVisibleTours(context, timeMs)),
    );

    expect(new Set(tours.map(({ id }) => id)).size).toBe(TOURS.length);
  });

  it.each([50, 0, -35])('offers no target near or below the horizon at latitude %i°', async (latitudeDeg) => {
    const context = await loadObservingContext(createPlace({ latitudeDeg, longitudeDeg: 0 }));

    const altitudesDeg = MIDNIGHTS_MS.flatMap((timeMs) =>
      listVisibleTours(context, timeMs)
        .flatMap(({ steps }) => steps.map(({ target }) => getFixedDirectionJ2000(context.catalog, target)))
        .map((direction) => convertJ2000ToHorizontal(direction, context.site, timeMs).altitudeDeg),
    );

    expect(Math.min(...altitudesDeg)).toBeGreaterThan(9);
  });

  it.each([
    { bortle: 4, moon: 'new', timeUtc: '2027-10-29T23:00Z', isOffered: true },
    { bortle: 4, moon: 'full', timeUtc: '2027-10-15T23:00Z', isOffered: false },
    { bortle: 6, moon: 'new', timeUtc: '2027-10-29T23:00Z', isOffered: false },
  ])(
    'offers the Andromeda Galaxy in Bortle $bortle at $moon Moon: $isOffered',
    async ({ bortle, timeUtc, isOffered }) => {
      const tourIds = await listVisibleTourIds({ ...LONDON, bortle }, timeUtc);

      expect(tourIds.includes('squareToAndromedaGalaxy')).toBe(isOffered);
    },
  );

  it('is empty by day', async () => {
    expect(await listVisibleTourIds(LONDON, '2027-01-08T12:00Z')).toEqual([]);
  });
});

describe('listUpcomingTours', () => {
  it('returns each tour with a later time at which it is visible', async () => {
    const context = await loadObservingContext(LONDON);
    const nowMs = Date.parse('2027-01-08T19:00Z');

    const upcomingTours = listUpcomingTours(context, nowMs);

    expect(upcomingTours.map(({ tour }) => tour.id)).toContain('arcToArcturus');
    for (const { tour, startMs } of upcomingTours) {
      expect(startMs).toBeGreaterThan(nowMs);
      expect(listVisibleTours(context, startMs)).toContain(tour);
    }
  });

  it('is empty when the Sun does not set', async () => {
    expect(listUpcomingTours(await loadObservingContext(TROMSO), Date.parse('2027-06-21T12:00Z'))).toEqual(
      [],
    );
  });
});
