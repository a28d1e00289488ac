import type { Observer } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findLunarEclipses, findSolarEclipses } from '@/core/events/eclipses';
import { findEvents } from '@/core/events/eventSearch';
import type { EclipseEvent } from '@/core/events/skyEvent';
import { createIntervalAround, MS_PER_DAY, MS_PER_MINUTE } from '@/core/time/intervals';
import { getUtcDate } from '@/core/time/localDates';
import { CAPE_TOWN, LONDON, MOAB, SYDNEY } from '@dev/samplePlaces';
import referenceEclipses from '@test/fixtures/reference/almanac/eclipses.json';
import { createSite, expectNear, expectTimeNear, REFERENCE_YEARS } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

interface LocalReference extends Observer {
  placeName: string;
  visible: boolean;
  visibleAtPeak: boolean;
  localPeakUtc: string | null;
  altitudeAtPeakDeg: number | null;
  horizonEvent: string | null;
  horizonEventUtc: string | null;
  localKind?: string | null;
  startUtc?: string | null;
  endUtc?: string | null;
  maxVisibleObscurationFraction?: number | null;
}

/** The eclipse of 2027-07-18 has a penumbral magnitude of 0.001, which is within the error of the shadow model. */
const references = referenceEclipses
  .filter(({ peakUtc }) => !peakUtc.startsWith('2027-07-18'))
  .flatMap(({ places, ...eclipse }) => places.map((local: LocalReference) => ({ ...eclipse, ...local })));
const visibleReferences = references.filter(({ visible }) => visible);

function findEclipses(observer: Observer, time: string): EclipseEvent[] {
  const window = createIntervalAround(Date.parse(time), MS_PER_DAY);
  return findEvents(ephemeris, createSite(observer), window).filter((event) => event.kind === 'eclipse');
}

describe('reference eclipses', () => {
  it.each(references)('lists $peakUtc in $placeName only if it is visible', (reference) => {
    expect(findEclipses(reference, reference.peakUtc)).toHaveLength(reference.visible ? 1 : 0);
  });

  it.each(visibleReferences.filter(({ type }) => type === 'solar'))(
    'matches the solar contacts and coverage of $peakUtc in $placeName',
    (reference) => {
      const [{ contacts, coveredFraction }] = findEclipses(reference, reference.peakUtc);

      expectTimeNear(contacts.startMs, reference.startUtc, MS_PER_MINUTE);
      expectTimeNear(contacts.endMs, reference.endUtc, MS_PER_MINUTE);
      expectNear(coveredFraction, reference.maxVisibleObscurationFraction!, 0.01);
    },
  );

  it.each(visibleReferences.filter(({ type }) => type === 'lunar'))(
    'matches the lunar contacts and peak of $peakUtc in $placeName',
    (reference) => {
      const [{ contacts, peakMs }] = findEclipses(reference, reference.peakUtc);

      expectTimeNear(peakMs, reference.peakUtc, MS_PER_MINUTE);
      expectTimeNear(contacts.startMs, reference.partialStartUtc ?? reference.penumbralStartUtc);
      expectTimeNear(contacts.endMs, reference.partialEndUtc ?? reference.penumbralEndUtc);
    },
  );

  it.each(visibleReferences.filter(({ visibleAtPeak }) => visibleAtPeak))(
    'matches the type and best moment of $peakUtc in $placeName',
    (reference) => {
      const [{ eclipseType, bestMoment }] = findEclipses(reference, reference.peakUtc);

      expect(eclipseType).toBe(reference.localKind ?? reference.kind);
      expectTimeNear(bestMoment.timeMs, reference.localPeakUtc, MS_PER_MINUTE);
      expectNear(bestMoment.altitudeDeg, reference.altitudeAtPeakDeg!, 0.3);
    },
  );

  it.each(visibleReferences.filter(({ horizonEvent }) => horizonEvent))(
    'clips $peakUtc in $placeName at the $horizonEvent',
    (reference) => {
      const [{ startMs, endMs }] = findEclipses(reference, reference.peakUtc);

      expectTimeNear(
        reference.horizonEvent === 'rise' ? startMs : endMs,
        reference.horizonEventUtc,
        MS_PER_MINUTE,
      );
    },
  );

  it.each([LONDON, SYDNEY, MOAB, CAPE_TOWN])('invents no eclipse in $label', (place) => {
    const site = createSite(place);
    const eclipses = [
      ...findSolarEclipses(ephemeris, site, REFERENCE_YEARS),
      ...findLunarEclipses(ephemeris, site, REFERENCE_YEARS),
    ];

    expect(referenceEclipses.map(({ peakUtc }) => getUtcDate(Date.parse(peakUtc)))).toEqual(
      expect.arrayContaining(eclipses.map(({ peakMs }) => getUtcDate(peakMs))),
    );
  });
});

describe('eclipses at the horizon', () => {
  it('starts at moonrise in London on 2028-12-31', () => {
    const [{ startMs, centralPhase }] = findEclipses(LONDON, '2028-12-31T16:00Z');

    expectTimeNear(startMs, '2028-12-31T15:51Z');
    expectTimeNear(centralPhase?.startMs, '2028-12-31T16:16:26Z');
    expectTimeNear(centralPhase?.endMs, '2028-12-31T17:27:48Z');
  });

  it('is partial where the Moon rises after totality', () => {
    const accra = { latitudeDeg: 5.6, longitudeDeg: -0.19 };

    expect(findEclipses(accra, '2028-12-31T16:00Z')).toMatchObject([
      { title: 'Partial lunar eclipse', centralPhase: null },
    ]);
  });

  it('finds an eclipse whose Sun is up only between the contacts', () => {
    const [{ contacts, startMs, endMs }] = findEclipses(
      { latitudeDeg: 68.97, longitudeDeg: 33.075 },
      '2037-01-16T10:00Z',
    );

    expect(startMs).toBeGreaterThan(contacts.startMs);
    expect(endMs).toBeLessThan(contacts.endMs);
  });
});
