import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { type Persistence, persistStore, type RecordDefinition } from '../persistence';

const uploadSchema = z.object({
  chartId: z.uuid(),
  status: z.enum(['queued', 'sent', 'notSent']),
  allowsCellular: z.boolean(),
});

/** A photo that the user agreed to send. It stays `queued` during a request, so a restart sends it again. */
export type Upload = z.infer<typeof uploadSchema>;

export interface UploadState {
  /** Queued uploads are sent in this order. */
  readonly uploads: Upload[];
  readonly sendingChartId: string | null;
  /** Adds `upload` at the end of the queue, replacing any other of the same chart. */
  saveUpload(upload: Upload): void;
  /** Also aborts the chart's request, if one is in progress. */
  removeUpload(chartId: string): void;
}

const UPLOADS_RECORD: RecordDefinition<Pick<UploadState, 'uploads'>> = {
  key: 'uploads',
  formatVersion: 1,
  schema: z.object({ uploads: z.array(uploadSchema) }),
};

/** Restores the queue without sending anything. `startUploadQueue` sends it. */
export function createUploadStore(persistence: Persistence): Promise<StoreApi<UploadState>> {
  const store = createStore<UploadState>((set, get) => {
    const listOtherUploads = (chartId: string) =>
      get().uploads.filter((upload) => upload.chartId !== chartId);
    return {
      uploads: [],
      sendingChartId: null,
      saveUpload: (upload) => set({ uploads: [...listOtherUploads(upload.chartId), upload] }),
      removeUpload(chartId) {
        const uploads = listOtherUploads(chartId);
        if (uploads.length < get().uploads.length) set({ uploads });
      },
    };
  });
  return persistStore(store, persistence, UPLOADS_RECORD, ({ uploads }) => ({ uploads }));
}
