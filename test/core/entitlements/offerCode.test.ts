import fc from 'fast-check';

import { parseOfferCode } from '@/core/entitlements/offerCode';

describe('parseOfferCode', () => {
  it.each([
    'STARS2027',
    ' stars2027\n',
    'STAR S202 7',
    'stars-2027',
    'stars–2027',
    'STARS\u00a02027\u200b',
    'https://play.google.com/redeem?code=STARS2027',
    'https://play.google.com/redeem?hl=en&code=STARS2027&gl=US',
  ])('accepts %j', (typedText) => {
    expect(parseOfferCode(typedText)).toBe('STARS2027');
  });

  it.each(['', ' - ', 'STARS&hl=fr', 'A'.repeat(65)])('rejects %j', (typedText) => {
    expect(parseOfferCode(typedText)).toBeNull();
  });

  it('returns null or only letters and digits for any text', () => {
    fc.assert(
      fc.property(fc.string(), (typedText) => {
        expect(parseOfferCode(typedText) ?? '').toMatch(/^[A-Z0-9]*$/);
      }),
    );
  });
});
