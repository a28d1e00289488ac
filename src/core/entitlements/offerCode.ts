/** Google Play's one-time codes have 23 characters and the App Store's custom codes up to 64. */
const OFFER_CODE_PATTERN = /^[A-Z0-9]{1,64}$/;
const REDEEM_LINK_PATTERN = /^\s*https:\/\/play\.google\.com\/redeem\?(?:\S*&)?code=([^&#]*)/i;
/** White space, zero-width spaces, hyphens and dashes. */
const SEPARATOR_PATTERN = /[\s\u200b\u2010-\u2015-]/g;

/**
 * Returns the offer code in `typedText` in upper case without separators, or null if `typedText` is neither
 * a well-formed code nor a Google Play redeem link. Only the store can tell whether the code is valid.
 */
export function parseOfferCode(typedText: string): string | null {
  const codeText = REDEEM_LINK_PATTERN.exec(typedText)?.[1] ?? typedText;
  const offerCode = codeText.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return OFFER_CODE_PATTERN.test(offerCode) ? offerCode : null;
}
