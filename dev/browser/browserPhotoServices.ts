import type { PhotoSize } from '@/core/photos/photoSize';
import type { PhotoDecoder, PhotoFiles, PhotoPicker } from '@/services/photos';
import type { Sharing } from '@/services/sharing';

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await openFileChooser();
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return {
      uri,
      sizeBytes: file.size,
      readBytes: () => readBlobBytes(file),
      deleteFile: () => URL.revokeObjectURL(uri),
    };
  },
  getPendingPhoto: async () => null,
};

function drawBitmap(
  bitmap: ImageBitmap,
  { widthPx, heightPx }: PhotoSize,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(widthPx, heightPx).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error(`No 2D context is available for ${widthPx}×${heightPx}`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, widthPx, heightPx);
  return context;
}

/** Uses the browser's codecs, so HEIC works only in Safari. */
const photoDecoder: PhotoDecoder = {
  async decodePhoto(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    return {
      widthPx: bitmap.width,
      heightPx: bitmap.height,
      encodeJpeg: async (size, quality) =>
        readBlobBytes(await drawBitmap(bitmap, size).canvas.convertToBlob({ type: 'image/jpeg', quality })),
      async readPixels(size) {
        const { data } = drawBitmap(bitmap, size).getImageData(0, 0, size.widthPx, size.heightPx);
        return { ...size, rgba: new Uint8Array(data.buffer) };
      },
      releaseBitmap: () => bitmap.close(),
    };
  },
};

async function getFileHandle(fileName: string, options?: FileSystemGetFileOptions) {
  return (await navigator.storage.getDirectory()).getFileHandle(fileName, options);
}

async function getFile(fileName: string): Promise<File> {
  return (await getFileHandle(fileName)).getFile();
}

async function listFileNames(): Promise<string[]> {
  return Array.fromAsync((await navigator.storage.getDirectory()).keys());
}

async function hasFile(fileName: string): Promise<boolean> {
  return (await listFileNames()).includes(fileName);
}

/** Keeps the files in the origin-private file system, which survives a reload. */
const photoFiles: PhotoFiles = {
  async writeFile(fileName, bytes) {
    const stream = await (await getFileHandle(fileName, { create: true })).createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  },
  readFile: async (fileName) => readBlobBytes(await getFile(fileName)),
  findFileUri: async (fileName) =>
    (await hasFile(fileName)) ? URL.createObjectURL(await getFile(fileName)) : null,
  async deleteFile(fileName) {
    if (await hasFile(fileName)) await (await navigator.storage.getDirectory()).removeEntry(fileName);
  },
  listFileNames,
};

/** Downloads the image instead of opening a share sheet. */
const sharing: Sharing = {
  async shareJpeg(jpegBase64) {
    const href = `data:image/jpeg;base64,${jpegBase64}`;
    Object.assign(document.createElement('a'), { href, download: 'starwend-chart.jpg' }).click();
  },
};

export const browserPhotoServices = { photoDecoder, photoFiles, photoPicker, sharing };
