import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';
import type { FakeServices } from '@test/fakes/fakeServices';

export const STARRY_PHOTO = readFileSync(path.join(PROJECT_DIRECTORY, 'dev/photos/sample.jpg'));
export const CLOUDY_PHOTO = readFileSync(path.join(PROJECT_DIRECTORY, 'dev/photos/cloudy.jpg'));
export const STARRY_PHOTO_TITLE = 'Aquila and Cygnus';

/** Returns a small photo whose solve fails at once. */
export function createBlankPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 160, height: 120, channels: 3, background: 'black' } })
    .jpeg()
    .toBuffer();
}

export function addGpsMetadata(photo: Uint8Array): Promise<Buffer> {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '51/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '0/1 7/1 0/1',
  };
  return sharp(photo).withExif({ IFD3: gpsTags }).jpeg().toBuffer();
}

export function setNextPick({ photoPicker }: FakeServices, photo: Uint8Array): void {
  photoPicker.pickPhoto.mockImplementationOnce(async () => photoPicker.createPickedPhoto(photo));
}
