import { BODY_NAMES } from '@/core/astronomy/bodies';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findConjunctions } from '@/core/events/conjunctions';
import { findEvents } from '@/core/events/eventSearch';
import type { EventKind, SkyEvent } from '@/core/events/skyEvent';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/core/time/intervals';
import referenceConjunctions from '@test/fixtures/reference/almanac/conjunctions.json';
import referencePeaks from '@test/fixtures/reference/almanac/meteor-peaks.json';
import referencePhases from '@test/fixtures/reference/almanac/moon-phases.json';
import referenceOppositions from '@test/fixtures/reference/almanac/oppositions.json';
import { createSite, expectNear, expectTimeNear, REFERENCE_YEARS } from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

/** Every full Moon, opposition and shower is visible from here. */
const TROPICAL_SITE = createSite({ latitudeDeg: 20, longitudeDeg: 0 });

describe('events of 2027 and 2028', () => {
  let events: SkyEvent[];

  beforeAll(() => {
    events = findEvents(ephemeris, TROPICAL_SITE, REFERENCE_YEARS);
  });

  function expectEvents(
    kind: EventKind,
    expectedEvents: { title: string; timeUtc: string }[],
    toleranceMs: number,
  ): void {
    const actualEvents = events.filter((event) => event.kind === kind);

    expect(actualEvents.map(({ title }) => title)).toEqual(expectedEvents.map(({ title }) => title));
    actualEvents.forEach(({ peakMs }, index) =>
      expectTimeNear(peakMs, expectedEvents[index].timeUtc, toleranceMs),
    );
  }

  it.each([
    ['full', 'fullMoon', 'Full Moon'],
    ['new', 'newMoon', 'New Moon'],
  ] as const)('has exactly the reference %s Moons', (phase, kind, title) => {
    const expectedEvents = referencePhases
      .filter((reference) => reference.phase === phase)
      .map(({ timeUtc }) => ({ title, timeUtc }));

    expectEvents(kind, expectedEvents, 90 * MS_PER_SECOND);
  });

  it('has exactly the reference oppositions', () => {
    const expectedEvents = referenceOppositions.map(({ planet, timeUtc }) => ({
      title: `${planet} at opposition`,
      timeUtc,
    }));

    expectEvents('opposition', expectedEvents, 10 * MS_PER_MINUTE);
  });

  it('has exactly the reference shower peaks', () => {
    const expectedEvents = referencePeaks.map(({ name, peakUtc }) => ({
      title: `${name} peak`,
      timeUtc: peakUtc,
    }));

    expectEvents('meteorShower', expectedEvents, 2 * MS_PER_MINUTE);
  });
});

describe.each([...new Set(referenceConjunctions.map(({ placeName }) => placeName))])(
  'conjunctions of 2027 in %s',
  (placeName) => {
    const references = referenceConjunctions
      .filter(
        (reference) =>
          reference.placeName === placeName && (reference.minVisibleSeparationDeg ?? Infinity) < 3,
      )
      .sort((a, b) => Date.parse(a.visibleMinimumUtc!) - Date.parse(b.visibleMinimumUtc!));

    it('has exactly the visible approaches under 3°', () => {
      const year = { startMs: Date.UTC(2027, 0, 1), endMs: Date.UTC(2028, 0, 1) };

      const conjunctions = findConjunctions(ephemeris, createSite(references[0]), year).sort(
        (a, b) => a.peakMs - b.peakMs,
      );

      expect(conjunctions.map(({ planetId }) => BODY_NAMES[planetId])).toEqual(
        references.map(({ planet }) => planet),
      );
      conjunctions.forEach(({ peakMs, separationDeg }, index) => {
        expectTimeNear(peakMs, references[index].visibleMinimumUtc, 5 * MS_PER_MINUTE);
        expectNear(separationDeg, references[index].minVisibleSeparationDeg!, 0.02);
      });
    });
  },
);
