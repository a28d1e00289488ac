import fc from 'fast-check';

import {
  type CoordinateFields,
  editCoordinateField,
  parseCoordinateFields,
} from '@/core/places/coordinateFields';
import { observerArbitrary } from '@test/support/observerArbitrary';

const EMPTY_FIELDS: CoordinateFields = { latitude: '', longitude: '' };
const SYDNEY_FIELDS: CoordinateFields = { latitude: '-33.87', longitude: '151.21' };
const SYDNEY_OBSERVER = { latitudeDeg: -33.87, longitudeDeg: 151.21 };

function typeLatitude(text: string): CoordinateFields {
  return [...text].reduce(
    (fields, character) => editCoordinateField(fields, 'latitude', fields.latitude + character),
    EMPTY_FIELDS,
  );
}

describe('editCoordinateField', () => {
  it.each([
    ['latitude', '-33.87, 151.21'],
    ['longitude', '-33.87, 151.21'],
    ['latitude', '151.21 E 33.87 S'],
    ['longitude', 'geo:-33.87,151.21'],
  ] as const)('fills both fields when the %s field receives "%s"', (axis, text) => {
    expect(editCoordinateField(EMPTY_FIELDS, axis, text)).toEqual(SYDNEY_FIELDS);
  });

  it('fills both fields when a pasted pair replaces text that is one character shorter', () => {
    const fields = { latitude: '51.5074000000', longitude: '0' };

    expect(editCoordinateField(fields, 'latitude', '-33.87, 151.21')).toEqual(SYDNEY_FIELDS);
  });

  it('keeps a pasted value with a decimal comma in its field', () => {
    expect(editCoordinateField(EMPTY_FIELDS, 'latitude', '−33,87')).toEqual({
      latitude: '−33,87',
      longitude: '',
    });
  });

  it('does not split a pair while it is typed', () => {
    expect(typeLatitude('-33.87, 151.21')).toEqual({ latitude: '-33.87, 151.21', longitude: '' });
  });

  it('does not split a pair when one character is deleted', () => {
    const fields = editCoordinateField(typeLatitude('-33.87, 151.21'), 'latitude', '-3.87, 151.21');

    expect(fields).toEqual({ latitude: '-3.87, 151.21', longitude: '' });
  });
});

describe('parseCoordinateFields', () => {
  it('accepts 0 in both fields', () => {
    expect(parseCoordinateFields({ latitude: '0', longitude: '0' }).observer).toEqual({
      latitudeDeg: 0,
      longitudeDeg: 0,
    });
  });

  it('accepts a pair in the longitude field if the latitude field is blank', () => {
    expect(parseCoordinateFields({ latitude: ' ', longitude: '-33.87, 151.21' }).observer).toEqual(
      SYDNEY_OBSERVER,
    );
  });

  it.each([
    ['', '', { latitude: 'Enter a latitude.', longitude: 'Enter a longitude.' }],
    ['33,87', '', { longitude: 'Enter a longitude.' }],
    ['91', '10', { latitude: 'Latitude must be between -90 and 90.' }],
    ['91.5, 10.5', '', { latitude: 'Latitude must be between -90 and 90.' }],
    ['10', '.', { longitude: expect.stringContaining('Longitude must be a number') }],
    ['-33.87, 151.21', '10', { latitude: expect.stringContaining('Latitude must be a number') }],
  ])('rejects latitude "%s" with longitude "%s"', (latitude, longitude, errorMessages) => {
    expect(parseCoordinateFields({ latitude, longitude })).toEqual({ observer: null, errorMessages });
  });

  it('returns the same observer for a typed and a pasted pair', () => {
    fc.assert(
      fc.property(observerArbitrary, ({ latitudeDeg, longitudeDeg }) => {
        const text = `${latitudeDeg.toFixed(5)}, ${longitudeDeg.toFixed(5)}`;
        const expectedObserver = {
          latitudeDeg: expect.closeTo(latitudeDeg, 4),
          longitudeDeg: expect.closeTo(longitudeDeg, 4),
        };

        for (const fields of [typeLatitude(text), editCoordinateField(EMPTY_FIELDS, 'latitude', text)]) {
          expect(parseCoordinateFields(fields).observer).toEqual(expectedObserver);
        }
      }),
    );
  });
});
