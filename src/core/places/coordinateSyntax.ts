export type HemisphereLetter = 'n' | 's' | 'e' | 'w';

/** The parts of one coordinate, before any range check. */
export interface CoordinateParts {
  readonly sign: '+' | '-' | null;
  /** Degrees, then optional minutes and seconds. Only the last may have a fraction. */
  readonly components: readonly number[];
  readonly hemisphere: HemisphereLetter | null;
}

/** Applied in order to lowercase text. */
const REPLACEMENTS: readonly [RegExp, string][] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  // The label stays before a GeoJSON array, whose order is longitude first, so that the text is rejected.
  [/\b(coordinates|coords|gps)\b:?(?!.*\[)/g, ' '],
  [/[()[\]{}@]/g, ' '],
  [/\*/g, '°'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’‛′ʹʼ`]/g, "'"],
  [/[“”„‟ʺ]|''/g, '"'],
  [/\u066b/g, '.'],
  [/[\u060c\u3001]/g, ','],
  [/[|&]|\band\b/g, ';'],
  [/"?\b(latitude|longitude|lat|long|lon|lng)\b[".]?\s*[:=]?/g, ' '],
  [/^\s*"(.*)"\s*$/, '$1'],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, '$1$2$3$4'],
  [/(\d)d(\s*\d+)m(\s*[\d.,]+)s/g, '$1°$2\'$3"'],
  [/(\d)\s*(degrees?|deg|d)/g, '$1°'],
  [/(\d)\s*(minutes?|min|m)/g, "$1'"],
  [/(\d)\s*(seconds?|sec)/g, '$1"'],
  [/\s+/g, ' '],
  [/^ | ?[,;/]? ?$/g, ''],
  // The full stop of a sentence.
  [/(\.\d+|[nsew])\.$/, '$1'],
];

const NUMBER = '(\\d+(?:[.,]\\d+|\\.)?|[.,]\\d+)';
const SECONDS = `(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?`;
const MINUTES_AND_SECONDS = `(?:(?: ?[°:] ?| )${NUMBER}${SECONDS}| ?°)?`;
const COORDINATE_PATTERN = new RegExp(`^([nsew])? ?([+-])? ?${NUMBER}${MINUTES_AND_SECONDS} ?([nsew])?$`);

const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const LINK_PAIR = `${LINK_NUMBER}(?:,|%2c|~|%7e)(?:\\+|%20)?${LINK_NUMBER}`;

/** A link may hold both a pin and the centre of the map. The patterns of pins come first. */
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `lat(?:itude)?=${LINK_NUMBER}&m?(?:lon|lng|longitude)=${LINK_NUMBER}`,
  `(?:[?&](?:q|query|ll|coordinate|destination)=|/(?:place|search)/)${LINK_PAIR}`,
  `(?:geo:(?!0,0\\?q=)|/@|[?&](?:center|cp)=)${LINK_PAIR}`,
  `#map=[\\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

export function isLink(text: string): boolean {
  return /https?:\/\/|geo:|\.(com|org|gl)\//i.test(text);
}

/** Returns "latitude; longitude" from a `geo:` URL or the link of a maps service, or null. */
export function extractLinkCoordinates(link: string): string | null {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? `${match[1]}; ${match[2]}` : null;
}

/** Returns `text` in lowercase, with ASCII digits, one spelling of each symbol, single spaces and no labels. */
export function normalizeCoordinateText(text: string): string {
  const compatibleText = text
    // NFKC would turn these characters into letters or combining marks.
    .replace(/[º˚]/g, '°')
    .replace(/´/g, "'")
    .replace(/˝/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    // The last hexadecimal digit of an Arabic or Persian digit's code point is its value.
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    compatibleText,
  );
  // In "33-52-10 S" the hyphens separate the components.
  return /[nsew]/.test(normalizedText) ? normalizedText.replace(/(\d)-(?=\d)/g, '$1:') : normalizedText;
}

/** Returns the parts of `normalizedText`, or null unless it has the form of exactly one coordinate. */
export function matchCoordinate(normalizedText: string): CoordinateParts | null {
  const match = COORDINATE_PATTERN.exec(normalizedText.trim());
  if (!match) return null;

  const [, leadingLetter, sign, degrees, minutes, seconds, trailingLetter] = match;
  const componentTexts = [degrees, minutes, seconds].filter(Boolean);
  const hasInnerFraction = componentTexts.slice(0, -1).some((component) => /[.,]/.test(component));
  if (hasInnerFraction || (leadingLetter && trailingLetter)) return null;
  return {
    sign: (sign ?? null) as CoordinateParts['sign'],
    components: componentTexts.map((component) => Number(component.replace(',', '.'))),
    hemisphere: (leadingLetter ?? trailingLetter ?? null) as HemisphereLetter | null,
  };
}

/** The separators of a pair, most explicit first. A comma between digits is last, since it may be a decimal comma. */
const PAIR_SEPARATORS: readonly ((text: string, index: number) => boolean)[] = [
  (text, index) => /[;/,]/.test(text[index]) && !/^\d,\d/.test(text.slice(index - 1)),
  (text, index) => /[ nsew+-]/.test(text[index]) || /[nsew]/.test(text[index - 1]),
  (text, index) => text[index] === ',',
];

/** Returns every way to read `normalizedText` as two coordinates, using its most explicit kind of separator. */
export function matchCoordinatePairs(normalizedText: string): [CoordinateParts, CoordinateParts][] {
  for (const isSeparatorAt of PAIR_SEPARATORS) {
    const pairs: [CoordinateParts, CoordinateParts][] = [];
    for (let index = 1; index < normalizedText.length; index++) {
      if (!isSeparatorAt(normalizedText, index)) continue;
      const first = matchCoordinate(normalizedText.slice(0, index));
      const second = matchCoordinate(normalizedText.slice(index).replace(/^[;/,]/, ''));
      if (first && second) pairs.push([first, second]);
    }
    if (pairs.length > 0) return pairs;
  }
  return [];
}
