import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import sharp from 'sharp';

import { devicePhotoDecoder } from '@/services/device/photoDecoder';
import { devicePhotoFiles } from '@/services/device/photoFiles';
import { createFilePhotoPart } from '@/services/device/photoPart';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { deviceSharing } from '@/services/device/sharing';

import { contentsByUri } from './mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///cache/ImagePicker/1.jpeg';
const PICKED_ASSET = { type: 'image' as const, uri: PICKED_URI, width: 4, height: 3 };
const PICKER_RESULT = { canceled: false as const, assets: [PICKED_ASSET] };
const BYTES = new Uint8Array([1, 2, 3]);

/** Mocks the manipulator with an orange image of `width` × `height`, and records its calls and unreleased objects. */
function mockManipulator(width: number, height: number) {
  const calls = { resize: jest.fn(), save: jest.fn(), unreleasedCount: 0 };

  function createSharedObject<Members>(members: Members) {
    calls.unreleasedCount++;
    return { ...members, release: () => calls.unreleasedCount-- };
  }

  function createImageRef(size: { width: number; height: number }) {
    async function saveAsync(options: object) {
      calls.save(options);
      const uri = 'file:///cache/ImageManipulator/1.jpg';
      const image = sharp({ create: { ...size, channels: 3, background: '#FE7F00' } });
      contentsByUri.set(uri, new Uint8Array(await image.jpeg({ quality: 100 }).toBuffer()));
      return { uri };
    }
    return createSharedObject({ ...size, saveAsync });
  }

  (Image.loadAsync as jest.Mock).mockImplementation(async () => createSharedObject({}));
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() =>
    createSharedObject({
      resize: calls.resize,
      renderAsync: async () => createImageRef(calls.resize.mock.lastCall?.[0] ?? { width, height }),
    }),
  );
  return {
    calls,
    decodePhoto: () => devicePhotoDecoder.decodePhoto(PICKED_URI, { widthPx: width, heightPx: height }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
});

describe('devicePhotoPicker', () => {
  it('requests one image without re-encoding', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickPhoto()).toBeNull();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('reads the picker’s copy', async () => {
    contentsByUri.set(PICKED_URI, BYTES);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);

    const photo = (await devicePhotoPicker.pickPhoto())!;

    expect([photo.uri, photo.sizeBytes, await photo.readBytes()]).toEqual([PICKED_URI, 3, BYTES]);
  });

  it.each([
    ['deletes the picker’s copy', PICKED_ASSET, false],
    [
      'keeps an original that Android did not copy',
      { ...PICKED_ASSET, type: null, uri: 'content://files/1' },
      true,
    ],
  ])('%s', async (_, asset, isKept) => {
    contentsByUri.set(asset.uri, BYTES);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    (await devicePhotoPicker.pickPhoto())!.deleteFile();

    expect(contentsByUri.has(asset.uri)).toBe(isKept);
  });

  it('returns a pending pick', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(PICKER_RESULT);

    expect(await devicePhotoPicker.getPendingPhoto()).toMatchObject({ uri: PICKED_URI });
  });

  it('rejects for a pending error', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'No access' });

    await expect(devicePhotoPicker.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});

describe('devicePhotoDecoder', () => {
  it('reduces a photo in steps of at most 2× and saves it as a JPEG', async () => {
    const { calls, decodePhoto } = mockManipulator(4032, 3024);

    await (await decodePhoto()).encodeJpeg({ widthPx: 720, heightPx: 540 }, 0.9);

    expect(calls.resize.mock.calls.flat()).toEqual([
      { width: 2016, height: 1512 },
      { width: 1008, height: 756 },
      { width: 720, height: 540 },
    ]);
    expect(calls.save.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.9 }]]);
  });

  it('returns pixels in RGBA order', async () => {
    const image = await mockManipulator(16, 8).decodePhoto();

    const { rgba } = await image.readPixels({ widthPx: 8, heightPx: 4 });

    expect(rgba).toHaveLength(8 * 4 * 4);
    expect(Array.from(rgba.subarray(0, 4), (value) => Math.round(value / 127))).toEqual([2, 1, 0, 2]);
  });

  it('decodes a 24-megapixel photo at full size', async () => {
    await mockManipulator(5712, 4284).decodePhoto();

    expect(jest.mocked(ImageManipulator.manipulate).mock.calls).toEqual([[PICKED_URI]]);
  });

  it.each([
    [8064, 6048, 4032],
    [6121, 8161, 4080],
    [12_000, 9000, 6000],
    [16_320, 12_240, 4080],
  ])('subsamples %i×%i to a long edge of %i px while decoding', async (width, height, expectedEdgePx) => {
    await mockManipulator(width, height).decodePhoto();

    expect(jest.mocked(Image.loadAsync).mock.calls).toEqual([
      [PICKED_URI, { maxWidth: expectedEdgePx, maxHeight: expectedEdgePx }],
    ]);
  });

  it('leaves no copy of a subsampled photo in the image cache', async () => {
    (await mockManipulator(8064, 6048).decodePhoto()).releaseBitmap();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('leaves no bitmap or temporary file', async () => {
    const { calls, decodePhoto } = mockManipulator(16_320, 12_240);
    const image = await decodePhoto();

    await image.readPixels({ widthPx: 8, heightPx: 6 });
    image.releaseBitmap();

    expect([calls.unreleasedCount, contentsByUri.size]).toEqual([0, 0]);
  });

  it('releases the resized bitmap when saving fails', async () => {
    const { calls, decodePhoto } = mockManipulator(16, 8);
    const image = await decodePhoto();
    calls.save.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(image.encodeJpeg(image, 1).finally(image.releaseBitmap)).rejects.toThrow('No space');
    expect(calls.unreleasedCount).toBe(0);
  });
});

describe('devicePhotoFiles', () => {
  it('has no files before the first write', async () => {
    await devicePhotoFiles.deleteFile('a.jpg');

    expect([await devicePhotoFiles.listFileNames(), await devicePhotoFiles.findFileUri('a.jpg')]).toEqual([
      [],
      null,
    ]);
  });

  it('keeps files in a subdirectory of the document directory', async () => {
    await devicePhotoFiles.writeFile('a.jpg', BYTES);
    await devicePhotoFiles.writeFile('b.jpg', BYTES);
    await devicePhotoFiles.deleteFile('b.jpg');

    expect(await devicePhotoFiles.listFileNames()).toEqual(['a.jpg']);
    expect(await devicePhotoFiles.findFileUri('a.jpg')).toBe('file:///document/charts/a.jpg');
    expect(await devicePhotoFiles.readFile('a.jpg')).toEqual(BYTES);
  });
});

describe('createFilePhotoPart', () => {
  it('returns a file reference with the type that Android requires', () => {
    contentsByUri.set(PICKED_URI, BYTES);

    expect(createFilePhotoPart(PICKED_URI)).toEqual({
      uri: PICKED_URI,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('throws for a missing file', () => {
    expect(() => createFilePhotoPart(PICKED_URI)).toThrow(PICKED_URI);
  });
});

it('shares a JPEG from the cache directory', async () => {
  const expectedUri = 'file:///cache/starwend-chart.jpg';

  await deviceSharing.shareJpeg(Buffer.from(BYTES).toString('base64'));

  expect(contentsByUri.get(expectedUri)).toEqual(BYTES);
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
});
