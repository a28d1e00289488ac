import type { Observer } from '@/core/astronomy/coordinates';

import {
  type CoordinateAxis,
  hasCoordinatePairForm,
  parseCoordinate,
  parseCoordinatePair,
} from './coordinateParser';

/** The text of the latitude and longitude fields. */
export type CoordinateFields = Readonly<Record<CoordinateAxis, string>>;

export interface CoordinateFieldsResult {
  /** Null if either field has an error. */
  readonly observer: Observer | null;
  readonly errorMessages: Partial<CoordinateFields>;
}

/** 0.000001° is about 0.1 m. */
const FIELD_DECIMAL_COUNT = 6;

function formatFieldValue(valueDeg: number): string {
  return String(Number(valueDeg.toFixed(FIELD_DECIMAL_COUNT)));
}

/** Returns true if the texts differ by one inserted or deleted character. */
function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorterText, longerText] = [previousText, text].sort((a, b) => a.length - b.length);
  if (longerText.length !== shorterText.length + 1) return false;
  const changeIndex = longerText.split('').findIndex((character, index) => character !== shorterText[index]);
  return longerText.slice(changeIndex + 1) === shorterText.slice(changeIndex);
}

/**
 * Returns `fields` with `text` in the field of `axis`. A pasted pair or maps link fills both fields. A pair that is
 * being typed stays in its field, because its longitude may be incomplete.
 */
export function editCoordinateField(
  fields: CoordinateFields,
  axis: CoordinateAxis,
  text: string,
): CoordinateFields {
  const pair = isSingleKeystroke(fields[axis], text) ? null : parseCoordinatePair(text);
  if (pair?.status !== 'valid') return { ...fields, [axis]: text };
  return {
    latitude: formatFieldValue(pair.observer.latitudeDeg),
    longitude: formatFieldValue(pair.observer.longitudeDeg),
  };
}

function parsePairField(text: string, axis: CoordinateAxis): CoordinateFieldsResult {
  const pair = parseCoordinatePair(text);
  return pair.status === 'valid'
    ? { observer: pair.observer, errorMessages: {} }
    : { observer: null, errorMessages: { [axis]: pair.message } };
}

/** Parses one coordinate from each field, or a pair from one field if the other is empty. */
export function parseCoordinateFields(fields: CoordinateFields): CoordinateFieldsResult {
  const filledAxes = (['latitude', 'longitude'] as const).filter((axis) => fields[axis].trim() !== '');
  const [firstAxis] = filledAxes;
  if (filledAxes.length === 1 && hasCoordinatePairForm(fields[firstAxis])) {
    return parsePairField(fields[firstAxis], firstAxis);
  }

  const latitude = parseCoordinate(fields.latitude, 'latitude');
  const longitude = parseCoordinate(fields.longitude, 'longitude');
  if (latitude.status === 'valid' && longitude.status === 'valid') {
    return {
      observer: { latitudeDeg: latitude.valueDeg, longitudeDeg: longitude.valueDeg },
      errorMessages: {},
    };
  }
  return {
    observer: null,
    errorMessages: {
      latitude: latitude.status === 'invalid' ? latitude.message : undefined,
      longitude: longitude.status === 'invalid' ? longitude.message : undefined,
    },
  };
}
