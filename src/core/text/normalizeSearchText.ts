/** Lowercase letters that Unicode decomposition leaves unchanged, with the letters that users type instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};

// The benchmark VM has no Unicode property escapes, so these patterns list code point ranges.
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHES = /['`\u00b4\u02b9-\u02bf\u2018\u2019\u2032]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const SEPARATORS =
  /[^a-z0-9\u00df-\u00f6\u00f8-\u1fff\u2c00-\u2dff\u3005-\u3007\u3040-\ud7ff\uf900-\ufdff]+/g;

/**
 * Returns `text` as lowercase words separated by single spaces, for comparison with other normalized text.
 * Accents and apostrophes are removed, other punctuation and emoji separate words, and non-Latin letters remain.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(FORMAT_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}
