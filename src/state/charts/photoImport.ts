import type { ChartPhoto, ImportFailureCause } from '@/core/charts/chart';
import { FULL_COPY, getCopyFileName, PHOTO_COPIES } from '@/core/charts/photoCopies';
import { readPhotoMetadata } from '@/core/charts/photoMetadata';
import { checkFileSize } from '@/core/photos/photoFile';
import { PhotoReadError } from '@/core/photos/photoReadError';
import { limitLongEdge } from '@/core/photos/photoSize';
import type { DecodedImage, PickedPhoto } from '@/services/photos';
import type { Services } from '@/services/services';

export type ImportResult =
  | { readonly status: 'imported'; readonly photo: ChartPhoto }
  | { readonly status: 'failed'; readonly cause: ImportFailureCause };

type ImportServices = Pick<Services, 'logError' | 'photoDecoder' | 'photoFiles'>;

async function openPhoto({ photoDecoder }: ImportServices, pickedPhoto: PickedPhoto) {
  checkFileSize(pickedPhoto.sizeBytes);
  const { storedSize, ...metadata } = await readPhotoMetadata(await pickedPhoto.readBytes());
  return { metadata, image: await photoDecoder.decodePhoto(pickedPhoto.uri, storedSize) };
}

/** Returns false if a copy could not be written. Encoding writes a temporary file, so it fails on a full disk too. */
async function saveCopies({ logError, photoFiles }: ImportServices, image: DecodedImage, chartId: string) {
  try {
    for (const copy of PHOTO_COPIES) {
      const jpegBytes = await image.encodeJpeg(limitLongEdge(image, copy.maxLongEdgePx), copy.quality);
      await photoFiles.writeFile(getCopyFileName(chartId, copy), jpegBytes);
    }
    return true;
  } catch (error) {
    logError(`Saving the photo of chart ${chartId}`, error);
    return false;
  } finally {
    image.releaseBitmap();
  }
}

async function copyPhoto(
  services: ImportServices,
  pickedPhoto: PickedPhoto,
  chartId: string,
): Promise<ImportResult> {
  try {
    const { metadata, image } = await openPhoto(services, pickedPhoto);
    const photo = { ...metadata, size: limitLongEdge(image, FULL_COPY.maxLongEdgePx) };
    const isSaved = await saveCopies(services, image, chartId);
    return isSaved ? { status: 'imported', photo } : { status: 'failed', cause: 'notSaved' };
  } catch (error) {
    if (error instanceof PhotoReadError) return { status: 'failed', cause: error.unreadableCause };
    services.logError('Decoding the picked photo', error);
    return { status: 'failed', cause: 'undecodable' };
  }
}

/** Validates `pickedPhoto`, writes the chart's copies without metadata, and deletes the picker's file. */
export async function importPhoto(
  services: ImportServices,
  pickedPhoto: PickedPhoto,
  chartId: string,
): Promise<ImportResult> {
  const result = await copyPhoto(services, pickedPhoto, chartId);
  try {
    pickedPhoto.deleteFile();
  } catch (error) {
    // The system can purge the file first, and that must not discard the copies.
    services.logError('Deleting the picked file', error);
  }
  return result;
}
