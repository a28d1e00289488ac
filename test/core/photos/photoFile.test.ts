import fc from 'fast-check';
import sharp from 'sharp';

import { checkFileSize, type PhotoFormat, validatePhotoFile } from '@/core/photos/photoFile';
import { PhotoReadError } from '@/core/photos/photoReadError';

const FORMATS: PhotoFormat[] = ['jpeg', 'png', 'webp', 'heic'];
const SIGNATURE_LENGTH = 12;

function createBox(type: string, content: string): Buffer {
  const box = Buffer.from(`\0\0\0\0${type}${content}`, 'latin1');
  box.writeUInt32BE(box.length);
  return box;
}

function createContainer(brand: string, mediaBox = createBox('mdat', 'pixels')): Buffer {
  return Buffer.concat([createBox('ftyp', `${brand}\0\0\0\0mif1`), createBox('meta', 'items'), mediaBox]);
}

async function createFile(format: PhotoFormat): Promise<Buffer> {
  if (format === 'heic') return createContainer('heic');
  return sharp({ create: { width: 32, height: 24, channels: 3, background: 'navy' } })
    .toFormat(format)
    .toBuffer();
}

/** Returns the format or the cause of rejection. */
function classifyFile(bytes: Uint8Array): string {
  try {
    return validatePhotoFile(bytes);
  } catch (error) {
    if (error instanceof PhotoReadError) return error.unreadableCause;
    throw error;
  }
}

describe.each(FORMATS)('validatePhotoFile with %s', (format) => {
  it('detects the format', async () => {
    expect(classifyFile(await createFile(format))).toBe(format);
  });

  it('allows a trailer, as in a motion photo', async () => {
    expect(classifyFile(Buffer.concat([await createFile(format), Buffer.alloc(99, 0xd9)]))).toBe(format);
  });

  it('rejects the file cut at any length', async () => {
    const bytes = await createFile(format);

    for (let length = SIGNATURE_LENGTH; length < bytes.length; length++) {
      expect(classifyFile(bytes.subarray(0, length))).toBe('truncated');
    }
  });

  it('classifies arbitrary bytes after the signature without another error', async () => {
    const signature = (await createFile(format)).subarray(0, SIGNATURE_LENGTH);

    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (content) => {
        expect([format, 'truncated']).toContain(classifyFile(Buffer.concat([signature, content])));
      }),
    );
  });
});

describe('validatePhotoFile', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'empty'],
    ['text', Buffer.from('not a photo'), 'unsupportedFormat'],
    ['a video', createContainer('mp42'), 'unsupportedFormat'],
  ])('rejects %s', (_, bytes, expectedCause) => {
    expect(classifyFile(bytes)).toBe(expectedCause);
  });

  it("does not take a thumbnail's end marker for the end of a JPEG", async () => {
    const bytes = await createFile('jpeg');
    const headerWithThumbnail = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);

    expect(classifyFile(Buffer.concat([headerWithThumbnail, bytes.subarray(2, -2)]))).toBe('truncated');
  });

  it('reads the 64-bit box size that iPhones write', () => {
    const bytes = createContainer('heic', Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x16pixels', 'latin1'));

    expect([classifyFile(bytes), classifyFile(bytes.subarray(0, -1))]).toEqual(['heic', 'truncated']);
  });
});

describe('checkFileSize', () => {
  it('rejects a file above the limit', () => {
    expect(() => checkFileSize(151e6)).toThrow(expect.objectContaining({ unreadableCause: 'fileTooLarge' }));
  });
});
