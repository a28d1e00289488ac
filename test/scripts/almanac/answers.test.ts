import { execFileSync } from 'node:child_process';

import { BODY_IDS } from '@/core/astronomy/bodies';
import { answerQueryLine, loadAlmanacData } from '@scripts/almanac/answers';
import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';

const QUERY = {
  latitudeDeg: 51.5074,
  longitudeDeg: -0.1278,
  timeUtc: '2027-01-09T01:00:00Z',
  timeZone: 'Europe/London',
};

const pendingData = loadAlmanacData();

async function answerQueryWith(fields: object) {
  return answerQueryLine(await pendingData, JSON.stringify({ ...QUERY, ...fields }));
}

describe('answerQueryLine', () => {
  it('returns every documented field', async () => {
    const position = { altitudeDeg: expect.any(Number), azimuthDeg: expect.any(Number) };
    const darkPlace = {
      name: expect.any(String),
      kind: expect.any(String),
      latitudeDeg: expect.any(Number),
      longitudeDeg: expect.any(Number),
      bortle: expect.any(Number),
    };

    expect(await answerQueryWith({ hipIds: [32349], searchText: 'sirius' })).toEqual({
      positions: Object.fromEntries([...BODY_IDS, 'hip32349'].map((key) => [key, position])),
      bortle: expect.any(Number),
      darkInterval: {
        duskUtc: expect.stringMatching(/^2027-01-08T18:12/),
        dawnUtc: expect.stringMatching(/^2027-01-09T06:01/),
      },
      events: expect.arrayContaining([
        { kind: 'fullMoon', bodyIds: ['moon'], peakUtc: expect.stringMatching(/^2027-01-22T12:17/) },
      ]),
      darkPlaces: Array(20).fill(darkPlace),
      searchResults: expect.arrayContaining(['Sirius']),
    });
  });

  it.each([
    '2027-01-09T01:00Z',
    '2027-01-09T01:00',
    '2027-01-09 01:00:00',
    '2027-01-09T01:00:00.000000+00:00',
    '2027-01-09T12:00+11:00',
    '2027-01-08T20:00:00-0500',
  ])('reads timeUtc %s as the same instant', async (timeUtc) => {
    expect(await answerQueryWith({ timeUtc })).toEqual(await answerQueryWith({}));
  });

  it.each([
    [{ latitudeDeg: 91 }, 'latitudeDeg'],
    [{ longitudeDeg: null }, 'longitudeDeg'],
    [{ timeUtc: '2027-02-30T00:00:00Z' }, 'timeUtc'],
    [{ timeUtc: '01/02/2027' }, 'ISO 8601'],
    [{ timeUtc: '1899-12-31T23:59:59Z' }, '1900 to 2100'],
    [{ timeUtc: '2101-01-01T00:00:00Z' }, '1900 to 2100'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ hipIds: [999999] }, '999999'],
  ])('names the cause for %j', async (fields, expectedText) => {
    expect(await answerQueryWith(fields)).toEqual({ error: expect.stringContaining(expectedText) });
  });
});

describe('the almanac command', () => {
  it('prints a line for each query and continues after an invalid one', () => {
    const input = `\uFEFF${JSON.stringify(QUERY)}\r\nnot JSON\r\n\r\n${JSON.stringify(QUERY)}`;

    const output = execFileSync('npm', ['run', '-s', 'almanac'], {
      cwd: PROJECT_DIRECTORY,
      input,
      encoding: 'utf8',
    });

    expect(
      output
        .trim()
        .split('\n')
        .map((line) => 'error' in JSON.parse(line)),
    ).toEqual([false, true, false]);
  });
});
