import { normalizeSearchText } from '@/core/text/normalizeSearchText';

/** The normalized words between the commas of a search text. No segment is empty. */
export type SearchSegments = readonly (readonly string[])[];

const DOTTED_ABBREVIATIONS = /(^|[\s,])((?:[a-z]\.)+[a-z])(?=[.,\s]|$)/gi;

/** Returns the normalized words of `text`. A dotted abbreviation such as "D.C." is one word. */
export function splitSearchWords(text: string): string[] {
  const undottedText = text.replace(DOTTED_ABBREVIATIONS, (match) => match.replace(/\./g, ''));
  return normalizeSearchText(undottedText).split(' ').filter(Boolean);
}

export function splitSearchSegments(text: string): SearchSegments {
  return text
    .split(',')
    .map(splitSearchWords)
    .filter((words) => words.length > 0);
}
