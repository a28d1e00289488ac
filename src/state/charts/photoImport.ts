import type { ChartPhoto, ImportFailureCause } from '@/core/charts/chart';
import { FULL_COPY, getCopyFileName, getFileChartId, PHOTO_COPIES } from '@/core/charts/photoCopies';
import { readPhotoMetadata } from '@/core/charts/photoMetadata';
import { checkFileSize } from '@/core/photos/photoFile';
import { PhotoReadError } from '@/core/photos/photoReadError';
import { limitLongEdge } from '@/core/photos/photoSize';
import type { DecodedImage, PhotoFiles, PickedPhoto } from '@/services/photos';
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

/** Validates `pickedPhoto`, writes the chart's copies without metadata, and deletes the picker's file. */
export async function importPhoto(
  services: ImportServices,
  pickedPhoto: PickedPhoto,
  chartId: string,
): Promise<ImportResult> {
  async function copyPhoto(): Promise<ImportResult> {
    const { metadata, image } = await openPhoto(services, pickedPhoto);
    const photo = { ...metadata, size: limitLongEdge(image, FULL_COPY.maxLongEdgePx) };
    const isSaved = await saveCopies(services, image, chartId);
    return isSaved ? { status: 'imported', photo } : { status: 'failed', cause: 'notSaved' };
  }

  try {
    return await copyPhoto().finally(pickedPhoto.deleteFile);
  } catch (error) {
    if (error instanceof PhotoReadError) return { status: 'failed', cause: error.unreadableCause };
    services.logError('Decoding the picked photo', error);
    return { status: 'failed', cause: 'undecodable' };
  }
}

export async function deleteChartFiles(photoFiles: PhotoFiles, chartId: string): Promise<void> {
  await Promise.all(PHOTO_COPIES.map((copy) => photoFiles.deleteFile(getCopyFileName(chartId, copy))));
}

/** Deletes the files that belong to none of `chartIds`, which an interrupted import or deletion leaves behind. */
export async function deleteOrphanedFiles(
  photoFiles: PhotoFiles,
  chartIds: readonly string[],
): Promise<void> {
  const knownIds = new Set(chartIds);
  for (const fileName of await photoFiles.listFileNames()) {
    if (!knownIds.has(getFileChartId(fileName))) await photoFiles.deleteFile(fileName);
  }
}
