import fc from 'fast-check';

import type { BodyId } from '@/core/astronomy/bodies';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import { type BodyVisibility, listBodyVisibilities } from '@/core/astronomy/visibility';
import { describeBodyVisibility, OPTICAL_AID_TEXTS } from '@/core/astronomy/visibilityText';
import type { Place } from '@/core/places/place';
import { LONDON, MOAB, TROMSO } from '@dev/samplePlaces';
import {
  create24HourFormat,
  createSite,
  expectTimeNear,
  placeArbitrary,
  supportedTimeArbitrary,
} from '@test/support/almanac';
import { loadFullEphemeris } from '@test/support/ephemeris';

let ephemeris: Ephemeris;

beforeAll(async () => {
  ephemeris = await loadFullEphemeris();
});

function listVisibilities(place: Place, nowMs: number): BodyVisibility[] {
  const site = createSite(place);
  return listBodyVisibilities(ephemeris, site, findTonight(ephemeris, site, nowMs), nowMs);
}

function getVisibility(bodyId: BodyId, time: string, place = LONDON): BodyVisibility {
  return listVisibilities(place, Date.parse(time)).find((visibility) => visibility.bodyId === bodyId)!;
}

function getVisibilityText(bodyId: BodyId, time: string, place: Place = LONDON) {
  return describeBodyVisibility(
    getVisibility(bodyId, time, place),
    Date.parse(time),
    create24HourFormat(place),
  );
}

describe('listBodyVisibilities', () => {
  it('finds the short evening window of Mercury', () => {
    const { tonight } = getVisibility('mercury', '2027-02-03T12:00Z');
    const viewingWindow = tonight.isVisible ? tonight.viewingWindow : null;

    expectTimeNear(viewingWindow?.startMs, '2027-02-03T17:30Z');
    expectTimeNear(viewingWindow?.endMs, '2027-02-03T17:59Z');
  });

  it.each([
    ['17:20', false],
    ['17:45', true],
    ['18:10', false],
  ])('at %s gives Mercury isVisibleNow %s', (clockTime, isVisible) => {
    expect(getVisibility('mercury', `2027-02-03T${clockTime}Z`).isVisibleNow).toBe(isVisible);
  });

  it('plans the coming night between solar noon and 12:00 in the polar night', () => {
    expect(getVisibility('saturn', '2027-12-21T11:55+01:00', TROMSO).tonight.isVisible).toBe(true);
  });

  it('shows the Moon by day', () => {
    expect(getVisibility('moon', '2027-01-15T14:00Z').isVisibleNow).toBe(true);
  });

  it('starts the viewing window of the Moon at a moonrise before sunset', () => {
    const { tonight } = getVisibility('moon', '2027-01-19T09:00Z');

    expectTimeNear(tonight.isVisible ? tonight.viewingWindow.startMs : null, '2027-01-19T12:25Z');
  });

  it('hides a Moon that is up but under 5% lit', () => {
    const { isVisibleNow, position } = getVisibility('moon', '2027-01-09T13:00Z');

    expect(position.altitudeDeg).toBeGreaterThan(5);
    expect(isVisibleNow).toBe(false);
  });

  it.each([
    ['saturn', null],
    ['uranus', 'Needs binoculars'],
    ['neptune', 'Needs a telescope'],
  ] as const)('names the optical aid for %s', (bodyId, expectedText) => {
    expect(OPTICAL_AID_TEXTS[getVisibility(bodyId, '2027-01-09').opticalAid]).toBe(expectedText);
  });

  it.each([
    ['No longer visible tonight', 'mercury', '2027-02-03T20:00Z', LONDON],
    ['Too close to the Sun tonight', 'jupiter', '2027-08-31T15:00Z', LONDON],
    ['Too close to the Sun tonight', 'moon', '2027-01-07T15:00Z', LONDON],
    ['The sky stays too bright tonight', 'saturn', '2027-06-21T15:00Z', TROMSO],
    ['Too low to see tonight', 'moon', '2027-06-18T15:00Z', TROMSO],
  ] as const)('says "%s" of %s at %s', (expectedText, bodyId, time, place) => {
    expect(getVisibilityText(bodyId, time, place).status).toBe(expectedText);
  });

  it('gives the viewing window of a planet that is visible later', () => {
    expect(getVisibilityText('mercury', '2027-02-03T12:00Z')).toEqual({
      status: 'Later',
      statusDetail: '17:30 – 17:59',
      notes: ['Best at 17:30 · southwest'],
    });
  });

  it('puts the best time of a faint morning planet before the bright twilight', () => {
    expect(getVisibilityText('saturn', '2027-08-06T04:40Z', MOAB)).toMatchObject({
      statusDetail: '00:07 – 05:55',
      notes: ['Best at 05:19 · south'],
    });
  });

  it('gives the position and the remaining time of a setting planet', () => {
    expect(getVisibilityText('mercury', '2027-02-03T17:40Z')).toEqual({
      status: 'Up now',
      statusDetail: 'very low in the southwest',
      notes: ['Best now · until 17:59'],
    });
  });

  it('puts each best moment in the remainder of its viewing window', () => {
    fc.assert(
      fc.property(placeArbitrary, supportedTimeArbitrary, (place, nowMs) => {
        const plans = listVisibilities(place, nowMs).flatMap(({ tonight }) =>
          tonight.isVisible ? tonight : [],
        );

        for (const { bestMoment, viewingWindow } of plans) {
          expect(bestMoment.timeMs).toBeGreaterThanOrEqual(Math.max(nowMs, viewingWindow.startMs));
          expect(bestMoment.timeMs).toBeLessThanOrEqual(viewingWindow.endMs);
          expect(bestMoment.altitudeDeg).toBeGreaterThan(-1);
        }
      }),
    );
  });
});
