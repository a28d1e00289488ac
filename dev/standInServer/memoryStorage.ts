import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import type { ChartPhotoFields } from '@/core/backend/chartPhotos';
import type { UsageEvent } from '@/core/backend/usageEvents';
import type { Storage } from '@server/storage/storage';

export interface ReceivedPhoto extends ChartPhotoFields {
  readonly id: string;
  readonly bytes: Buffer;
}

/** Returns a storage that appends to `photos` and `usageEvents`. */
export function createMemoryStorage(photos: ReceivedPhoto[], usageEvents: UsageEvent[]): Storage {
  return {
    async storePhoto(receiveUpload) {
      let bytes: Buffer = Buffer.alloc(0);
      const { chartId, appVersion } = await receiveUpload(async (chunks) => {
        bytes = await buffer(chunks);
      });

      const existingPhoto = photos.find((photo) => photo.chartId === chartId);
      if (existingPhoto) return existingPhoto.id;

      const id = randomUUID();
      photos.push({ id, chartId, appVersion, bytes });
      return id;
    },

    async storeUsageEvent(event) {
      usageEvents.push(event);
    },

    checkHealth: () => Promise.resolve(),
  };
}
