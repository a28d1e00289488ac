import sharp from 'sharp';

import type { PhotoSize } from '@/core/photos/photoSize';
import type { DecodedImage, PhotoFiles, PickedPhoto } from '@/services/photos';

const DOCUMENT_URI = 'file:///document/charts/';
const CACHE_URI = 'file:///cache/';

async function decodeWithSharp(bytes: Uint8Array): Promise<DecodedImage> {
  const openImage = () => sharp(bytes, { autoOrient: true });
  const { width, height } = (await openImage().metadata()).autoOrient;
  const resizeImage = ({ widthPx, heightPx }: PhotoSize) =>
    openImage().flatten().resize(widthPx, heightPx, { fit: 'fill' }).toColorspace('srgb');
  return {
    widthPx: width,
    heightPx: height,
    encodeJpeg: (size, quality) =>
      resizeImage(size)
        .jpeg({ quality: Math.round(100 * quality), optimizeCoding: false })
        .toBuffer(),
    readPixels: async (size) => ({
      ...size,
      rgba: new Uint8Array(await resizeImage(size).ensureAlpha().raw().toBuffer()),
    }),
    releaseBitmap: () => {},
  };
}

/** Returns a picker, files and a share sheet on one in-memory file system, and a decoder that decodes for real. */
export function createFakePhotoServices() {
  const filesByUri = new Map<string, Uint8Array>();
  let pickCount = 0;

  async function readUri(uri: string): Promise<Uint8Array> {
    const bytes = filesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at uri "${uri}"`);
    return new Uint8Array(bytes);
  }

  /** Writes `bytes` to a temporary file, as the system picker does. */
  function createPickedPhoto(bytes: Uint8Array): PickedPhoto {
    const uri = `${CACHE_URI}pick-${++pickCount}.jpeg`;
    filesByUri.set(uri, bytes);
    return {
      uri,
      sizeBytes: bytes.length,
      readBytes: () => readUri(uri),
      deleteFile: () => void filesByUri.delete(uri),
    };
  }

  const photoFiles = {
    writeFile: jest.fn(async (fileName: string, bytes: Uint8Array) => {
      filesByUri.set(DOCUMENT_URI + fileName, bytes);
    }),
    readFile: (fileName) => readUri(DOCUMENT_URI + fileName),
    findFileUri: async (fileName) =>
      filesByUri.has(DOCUMENT_URI + fileName) ? DOCUMENT_URI + fileName : null,
    deleteFile: async (fileName) => void filesByUri.delete(DOCUMENT_URI + fileName),
    listFileNames: async () =>
      [...filesByUri.keys()]
        .filter((uri) => uri.startsWith(DOCUMENT_URI))
        .map((uri) => uri.slice(DOCUMENT_URI.length)),
  } satisfies PhotoFiles;

  return {
    photoDecoder: { decodePhoto: jest.fn(async (uri: string) => decodeWithSharp(await readUri(uri))) },
    photoFiles: { ...photoFiles, filesByUri },
    photoPicker: {
      pickPhoto: jest.fn(async (): Promise<PickedPhoto | null> => null),
      getPendingPhoto: jest.fn(async (): Promise<PickedPhoto | null> => null),
      createPickedPhoto,
    },
    sharing: { shareJpeg: jest.fn(async (jpegBase64: string) => {}) },
  };
}
