/** The number of leading bytes that `detectImageExtension` needs. */
export const SIGNATURE_LENGTH_BYTES = 12;

/** Patterns over the leading bytes, decoded as Latin-1. */
const SIGNATURES_BY_EXTENSION = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n\x1a\n/,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  avif: /^.{4}ftypavi[fs]/s,
  webp: /^RIFF.{4}WEBP/s,
  tiff: /^(II\*\0|MM\0\*)/,
};

export const IMAGE_EXTENSIONS = Object.keys(SIGNATURES_BY_EXTENSION);

/** Returns the extension of the format whose signature starts `leadingBytes`, or null if none does. */
export function detectImageExtension(leadingBytes: Buffer): string | null {
  if (leadingBytes.length < SIGNATURE_LENGTH_BYTES) return null;

  const text = leadingBytes.toString('latin1', 0, SIGNATURE_LENGTH_BYTES);
  return Object.entries(SIGNATURES_BY_EXTENSION).find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
