import fc from 'fast-check';
import sharp from 'sharp';

import { detectImageExtension } from '@server/http/imageSignatures';

describe('detectImageExtension', () => {
  it.each([
    ['jpeg', 'jpg'],
    ['png', 'png'],
    ['webp', 'webp'],
    ['avif', 'avif'],
    ['tiff', 'tiff'],
  ] as const)('detects an encoded %s file', async (format, extension) => {
    const image = sharp({ create: { width: 16, height: 16, channels: 3, background: 'black' } });

    expect(detectImageExtension(await image.toFormat(format).toBuffer())).toBe(extension);
  });

  it.each(['heic', 'heix', 'mif1'])('detects the HEIF brand %s', (brand) => {
    expect(detectImageExtension(Buffer.from(`\0\0\0\x18ftyp${brand}`))).toBe('heic');
  });

  it.each([
    ['an MP4 video', '\0\0\0\x18ftypmp42'],
    ['a WAV file', 'RIFF\0\0\0\0WAVE'],
    ['a JPEG signature without content', '\xff\xd8\xff'],
  ])('returns null for %s', (_description, leadingText) => {
    expect(detectImageExtension(Buffer.from(leadingText, 'latin1'))).toBeNull();
  });

  it('returns null for any JSON text', () => {
    fc.assert(fc.property(fc.json(), (text) => detectImageExtension(Buffer.from(text)) === null));
  });
});
