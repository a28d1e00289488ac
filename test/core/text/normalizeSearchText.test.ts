import fc from 'fast-check';

import { normalizeSearchText } from '@/core/text/normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['  São   PAULO ', 'sao paulo'],
    ['Mu\u0308nchen', 'munchen'],
    ['Tromsø', 'tromso'],
    ['Gießen', 'giessen'],
    ['Łódź', 'lodz'],
    ['Ærøskøbing', 'aeroskobing'],
    ['Đà Nẵng', 'da nang'],
    ['Diyarbakır', 'diyarbakir'],
    ['İstanbul', 'istanbul'],
    ['Orion’s Belt', 'orions belt'],
    ['Ptolemy´s', 'ptolemys'],
    ['Hawaiʻi', 'hawaii'],
    ['St. Louis,MO', 'st louis mo'],
    ['Winston–Salem', 'winston salem'],
    ['\u200eMoon 🌙', 'moon'],
    ['α² Cen', 'α2 cen'],
    ['Москва', 'москва'],
    ['Αθήνα', 'αθηνα'],
    ['東京', '東京'],
    ['?!', ''],
  ])('converts "%s" to "%s"', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const normalizedText = normalizeSearchText(text);

        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
    );
  });
});
