import fc from 'fast-check';

import {
  hasCoordinatePairForm,
  parseCoordinate,
  parseCoordinatePair,
  resemblesCoordinates,
} from '@/core/places/coordinateParser';
import { formatCoordinates } from '@/core/places/placeText';
import { observerArbitrary } from '@test/support/observerArbitrary';

function expectPair(text: string, latitudeDeg: number, longitudeDeg: number, digitCount = 3): void {
  expect(parseCoordinatePair(text)).toEqual({
    status: 'valid',
    observer: {
      latitudeDeg: expect.closeTo(latitudeDeg, digitCount),
      longitudeDeg: expect.closeTo(longitudeDeg, digitCount),
    },
  });
}

describe('parseCoordinate', () => {
  it.each([
    '-33.87',
    '−33,87',
    '– 33.87°',
    '33.87 S',
    '33.87s',
    'S 33.87',
    '33.87° south',
    '-33.87 S',
    '  -33.87, ',
    'Lat: -33.87',
    '33°52.2′S',
    '33°52′12″S',
    `33° 52' 12" S`,
    '33º52’12”S',
    "33˚52´12''S",
    '33°52’12’’ S',
    'S33 52 12',
    '-33:52:12',
    '33-52-12S',
    '-33d52m12s',
    '33 deg 52 min 12 sec S',
    '－３３．８７',
    '-٣٣٫٨٧',
    '\u202a-33.87\u202c',
  ])('parses %j as latitude -33.87', (text) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({
      status: 'valid',
      valueDeg: expect.closeTo(-33.87, 9),
    });
  });

  it.each([
    ['0', 0],
    ['-0', 0],
    ['90', 90],
    ['+5.', 5],
    ['-.5', -0.5],
    ['-0°30′', -0.5],
    ['33°52′S', -(33 + 52 / 60)],
    ['10d30m0s', 10.5],
  ])('parses %j as exactly %d', (text, expectedDeg) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ status: 'valid', valueDeg: expectedDeg });
  });

  it.each([
    ['', 'latitude', 'Enter a latitude.'],
    ['  ', 'longitude', 'Enter a longitude.'],
    ['91', 'latitude', 'Latitude must be between -90 and 90.'],
    ['90°0′1″', 'latitude', 'Latitude must be between -90 and 90.'],
    ['-180.1', 'longitude', 'Longitude must be between -180 and 180.'],
    ['33 E', 'latitude', 'Latitude uses N or S, not E.'],
    ['33 N', 'longitude', 'Longitude uses E or W, not N.'],
    ['-33 N', 'latitude', 'The - sign and N point opposite ways. Use only one.'],
    ['11,58 O', 'longitude', 'O can mean east or west. Use E or W instead.'],
    ['33°60′', 'latitude', 'Minutes and seconds must be less than 60.'],
  ] as const)('rejects %j as a %s and names the cause', (text, axis, message) => {
    expect(parseCoordinate(text, axis)).toEqual({ status: 'invalid', message });
  });

  it.each([
    '.',
    '-',
    'S',
    'abc',
    '1.2.3',
    '--5',
    '1e1',
    '0x10',
    'NaN',
    'Infinity',
    'N 5 S',
    '33.5 30',
    '5 O',
    "52'",
  ])('rejects %j as not a number', (text) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({
      status: 'invalid',
      message: 'Latitude must be a number, like -33.87 or 33°52′S.',
    });
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '-33.87, 151.21',
    '-33.87,151.21',
    '-33.87 151.21',
    '-33.87\n151.21',
    '(-33.87, 151.21)',
    '-33.87/151.21',
    '-33.87+151.21',
    '−33,87; 151,21',
    '-33,87, 151,21',
    '-33,87 151,21',
    '-33,87,151,21',
    '33.87000° S, 151.21000° E',
    '33,87° S, 151,21° E',
    '33.87S151.21E',
    'S33.87 E151.21',
    '151.21 E, 33.87 S',
    `33°52'12.0"S 151°12'36.0"E`,
    'S 33° 52.200 E 151° 12.600',
    '-33 52 12 151 12 36',
    'Latitude: -33.87 Longitude: 151.21',
    'lng=151.21, lat=-33.87',
    'GPS: lon 151.21 lat -33.87',
    'Coordinates: -33.87, 151.21',
    '{"lng": 151.21, "lat": -33.87}',
    'lat=-33.87&lon=151.21',
    '"-33.87, 151.21"',
    '@-33.87,151.21',
    '-33.87 | 151.21',
    '-33.87, 151.21.',
    '-33.87+151.21/',
    '33.87*S and 151.21*E',
    'maps.google.com/?q=-33.87,151.21',
    'https://www.bing.com/maps?cp=-33.87~151.21',
    'https://maps.apple.com/frame?center=-33.87%2C151.21',
    'https://maps.example/#zoom=9&lat=-33.87&lon=151.21',
    'https://www.openstreetmap.org/?mlat=-33.87&mlon=151.21#map=9/-33.5/150.9',
    'geo:-33.87,151.21?z=10',
    'geo:0,0?q=-33.87,151.21(Sydney)',
    'https://www.google.com/maps/@-33.87,151.21,15z',
    'https://www.google.com/maps/place/Sydney/@-33.5,150.9,10z/data=!3d-33.87!4d151.21',
    'https://maps.apple.com/?ll=-33.87%2C151.21&q=Pin',
    'https://www.openstreetmap.org/#map=12/-33.87/151.21',
  ])('parses %j', (text) => {
    expectPair(text, -33.87, 151.21);
  });

  it.each([
    ['90, 0', 90, 0],
    ['0, 0', 0, 0],
    ['40,-74', 40, -74],
    ['48,1 11,5', 48.1, 11.5],
    ['0, -180', 0, -180],
  ])('parses the short pair %j', (text, latitudeDeg, longitudeDeg) => {
    expectPair(text, latitudeDeg, longitudeDeg);
  });

  it.each([
    ['', 'Enter a latitude and a longitude'],
    ['-33,87', 'Enter a latitude and a longitude'],
    ['33 52', 'Enter a latitude and a longitude'],
    ['1.5, 2.5, 3.5', 'Enter a latitude and a longitude'],
    ['Sydney', 'Enter a latitude and a longitude'],
    ['151.21, -33.87', 'Latitude must be between'],
    ['10, 181', 'Longitude must be between'],
    ['10 N, 20 S', 'Longitude uses E or W'],
    ['48° 8′ N, 11° 35′ O', 'O can mean east or west'],
    ['coordinates: [-0.12, 51.5]', 'Enter a latitude and a longitude'],
    ['48,1,11', 'Put a comma and a space'],
    ['https://maps.app.goo.gl/abc123', 'This link has no coordinates'],
    ['geo:0,0?q=Sydney', 'This link has no coordinates'],
  ])('rejects %j and names the cause', (text, expectedMessage) => {
    expect(parseCoordinatePair(text)).toEqual({
      status: 'invalid',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('parses the output of formatCoordinates', () => {
    fc.assert(
      fc.property(observerArbitrary, (observer) => {
        expectPair(formatCoordinates(observer), observer.latitudeDeg, observer.longitudeDeg, 1.9);
      }),
    );
  });

  it('parses decimal degrees with any decimal mark and separator', () => {
    fc.assert(
      fc.property(
        observerArbitrary,
        fc.constantFrom('.', ','),
        fc.constantFrom(',', ', ', ' ', ';', '\t', ' / '),
        ({ latitudeDeg, longitudeDeg }, decimalMark, separator) => {
          const text = [latitudeDeg, longitudeDeg]
            .map((valueDeg) => valueDeg.toFixed(5).replace('.', decimalMark))
            .join(separator);

          expectPair(text, latitudeDeg, longitudeDeg);
        },
      ),
    );
  });

  it('parses degrees, minutes and seconds with any marks and letter position', () => {
    const marksArbitrary = fc.constantFrom(`°'"`, '°′″', 'º’”', '   ');
    fc.assert(
      fc.property(
        observerArbitrary,
        marksArbitrary,
        fc.boolean(),
        ({ latitudeDeg, longitudeDeg }, marks, isLetterFirst) => {
          const formatAngle = (valueDeg: number, letters: string) => {
            const seconds = Math.round(Math.abs(valueDeg) * 3600);
            const components = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
            const digits = components.map((component, index) => `${component}${marks[index]}`).join('');
            const letter = letters[valueDeg < 0 ? 1 : 0];
            return isLetterFirst ? letter + digits : digits + letter;
          };

          expectPair(
            `${formatAngle(latitudeDeg, 'NS')} ${formatAngle(longitudeDeg, 'EW')}`,
            latitudeDeg,
            longitudeDeg,
          );
        },
      ),
    );
  });

  it('returns an error or a position in range for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...`0123456789 .,-°'"NSEW`), maxLength: 12 });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseCoordinatePair(text);
        return (
          result.status === 'invalid' ||
          (Math.abs(result.observer.latitudeDeg) <= 90 && Math.abs(result.observer.longitudeDeg) <= 180)
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('rejects text over 200 characters', () => {
    expect(parseCoordinatePair('1 '.repeat(101))).toEqual({
      status: 'invalid',
      message: 'This is too long to be coordinates.',
    });
  });
});

describe('hasCoordinatePairForm', () => {
  it.each(['-33.87, 151.21', '91.5, 200.5', 'https://maps.example/short'])('is true for "%s"', (text) => {
    expect(hasCoordinatePairForm(text)).toBe(true);
  });

  it.each(['', 'portland, me', '29 palms', 'paris 13', '33,87', 'n e'])('is false for "%s"', (text) => {
    expect(hasCoordinatePairForm(text)).toBe(false);
  });
});

describe('resemblesCoordinates', () => {
  it.each(['90, 0', '0,0', '-33.87', '48° N 11° O'])('is true for "%s"', (text) => {
    expect(resemblesCoordinates(text)).toBe(true);
  });

  it.each(['29 palms', '90210', 'New York, NY 10001'])('is false for "%s"', (text) => {
    expect(resemblesCoordinates(text)).toBe(false);
  });
});
