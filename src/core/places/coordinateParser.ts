import type { Observer } from '@/core/astronomy/coordinates';

import {
  type CoordinateParts,
  extractLinkCoordinates,
  type HemisphereLetter,
  isLink,
  matchCoordinate,
  matchCoordinatePairs,
  normalizeCoordinateText,
} from './coordinateSyntax';

export type CoordinateAxis = 'latitude' | 'longitude';

interface InvalidResult {
  readonly status: 'invalid';
  /** The cause, in the user's words. */
  readonly message: string;
}

export type CoordinateResult = { readonly status: 'valid'; readonly valueDeg: number } | InvalidResult;

export type CoordinatePairResult = { readonly status: 'valid'; readonly observer: Observer } | InvalidResult;

const AXES = {
  latitude: { title: 'Latitude', limitDeg: 90, letters: 'N or S', examples: '-33.87 or 33°52′S' },
  longitude: { title: 'Longitude', limitDeg: 180, letters: 'E or W', examples: '151.21 or 151°13′E' },
};

const HEMISPHERES: Record<HemisphereLetter, { axis: CoordinateAxis; sign: '+' | '-' }> = {
  n: { axis: 'latitude', sign: '+' },
  s: { axis: 'latitude', sign: '-' },
  e: { axis: 'longitude', sign: '+' },
  w: { axis: 'longitude', sign: '-' },
};

const SEXAGESIMAL_BASE = 60;
/** Longer than any pair of coordinates. A link may be longer. */
const MAX_PAIR_LENGTH = 200;
/** The limit for a field that accepts a pasted maps link. */
export const MAX_LINK_LENGTH = 4000;
const PAIR_EXAMPLE = '-33.87, 151.21';

function createInvalidResult(message: string): InvalidResult {
  return { status: 'invalid', message };
}

/** Returns the error for `text` that has no valid form. "O" is "Ost" in German, but "Ouest" in French. */
function createSyntaxError(text: string, defaultMessage: string): InvalidResult {
  return createInvalidResult(
    /(^|[^a-z])o(?![a-z])/i.test(text) ? 'O can mean east or west. Use E or W instead.' : defaultMessage,
  );
}

function evaluateCoordinate(
  { sign, components, hemisphere }: CoordinateParts,
  axis: CoordinateAxis,
): CoordinateResult {
  const { title, limitDeg, letters } = AXES[axis];
  if (hemisphere && HEMISPHERES[hemisphere].axis !== axis) {
    return createInvalidResult(`${title} uses ${letters}, not ${hemisphere.toUpperCase()}.`);
  }
  if (hemisphere && sign && HEMISPHERES[hemisphere].sign !== sign) {
    return createInvalidResult(
      `The ${sign} sign and ${hemisphere.toUpperCase()} point opposite ways. Use only one.`,
    );
  }
  if (components.slice(1).some((component) => component >= SEXAGESIMAL_BASE)) {
    return createInvalidResult('Minutes and seconds must be less than 60.');
  }
  const magnitudeDeg = components.reduce(
    (sum, component, index) => sum + component / SEXAGESIMAL_BASE ** index,
  );
  if (magnitudeDeg > limitDeg) {
    return createInvalidResult(`${title} must be between -${limitDeg} and ${limitDeg}.`);
  }

  const isNegative = (hemisphere ? HEMISPHERES[hemisphere].sign : sign) === '-' && magnitudeDeg > 0;
  return { status: 'valid', valueDeg: isNegative ? -magnitudeDeg : magnitudeDeg };
}

/**
 * Parses one coordinate: decimal degrees with a point or comma, or degrees, minutes and seconds, with a sign or
 * with a hemisphere letter before or after.
 */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult {
  if (text.trim() === '') return createInvalidResult(`Enter a ${axis}.`);

  const parts = matchCoordinate(normalizeCoordinateText(text));
  if (!parts) {
    const message = `${AXES[axis].title} must be a number, like ${AXES[axis].examples}.`;
    return axis === 'longitude' ? createSyntaxError(text, message) : createInvalidResult(message);
  }
  return evaluateCoordinate(parts, axis);
}

function getLetterAxis({ hemisphere }: CoordinateParts): CoordinateAxis | null {
  return hemisphere && HEMISPHERES[hemisphere].axis;
}

function evaluatePair(
  [first, second]: [CoordinateParts, CoordinateParts],
  startsWithLongitudeLabel: boolean,
): CoordinatePairResult {
  const isLongitudeFirst =
    startsWithLongitudeLabel || getLetterAxis(first) === 'longitude' || getLetterAxis(second) === 'latitude';
  const latitude = evaluateCoordinate(isLongitudeFirst ? second : first, 'latitude');
  const longitude = evaluateCoordinate(isLongitudeFirst ? first : second, 'longitude');
  if (latitude.status === 'invalid') return latitude;
  if (longitude.status === 'invalid') return longitude;
  return { status: 'valid', observer: { latitudeDeg: latitude.valueDeg, longitudeDeg: longitude.valueDeg } };
}

function findPairReadings(text: string): [CoordinateParts, CoordinateParts][] {
  const normalizedText = normalizeCoordinateText(text);
  return matchCoordinate(normalizedText) ? [] : matchCoordinatePairs(normalizedText);
}

/** Returns true if `text` is a link or has the form of two coordinates, whether or not they are in range. */
export function hasCoordinatePairForm(text: string): boolean {
  return isLink(text) || (text.length <= MAX_PAIR_LENGTH && findPairReadings(text).length > 0);
}

/** Also true for an incomplete or malformed pair: text with a degree sign or a decimal number, as no name has. */
export function resemblesCoordinates(text: string): boolean {
  return /\d°|\d[.,]\d/.test(text) || hasCoordinatePairForm(text);
}

/** Returns true if the first axis label precedes the first number and names the longitude. */
function isLongitudeLabelFirst(text: string): boolean {
  const firstLabel = /^\D*?\b(lat|lon|lng)/.exec(text.toLowerCase())?.[1];
  return firstLabel === 'lon' || firstLabel === 'lng';
}

function parsePairText(text: string): CoordinatePairResult {
  if (text.length > MAX_PAIR_LENGTH) return createInvalidResult('This is too long to be coordinates.');

  const pairs = findPairReadings(text);
  if (pairs.length === 0) {
    return createSyntaxError(text, `Enter a latitude and a longitude, like ${PAIR_EXAMPLE}.`);
  }

  const results = pairs.map((pair) => evaluatePair(pair, isLongitudeLabelFirst(text)));
  const validResults = results.filter((result) => result.status === 'valid');
  if (new Set(validResults.map(({ observer }) => JSON.stringify(observer))).size > 1) {
    return createInvalidResult(
      `Put a comma and a space between latitude and longitude, like ${PAIR_EXAMPLE}.`,
    );
  }
  return validResults[0] ?? results[0];
}

/**
 * Parses two coordinates, or a maps link that holds them. Latitude comes first unless letters or labels say
 * otherwise. Text that has the form of a single coordinate, such as "33,87" or "33 52", is invalid, so a
 * single-coordinate field can call this first to detect a pasted pair.
 */
export function parseCoordinatePair(text: string): CoordinatePairResult {
  const pairText = isLink(text) ? extractLinkCoordinates(text) : text;
  if (pairText === null) {
    return createInvalidResult(
      'This link has no coordinates in it. Copy the numbers from your maps app instead.',
    );
  }
  return parsePairText(pairText);
}
