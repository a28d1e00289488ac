import type { ChartPhotoFields } from '@/core/backend/chartPhotos';
import type { UsageEvent } from '@/core/backend/usageEvents';

export interface PhotoMetadata {
  /** Derived from the file signature, without a dot. */
  readonly extension: string;
  readonly sizeBytes: number;
  readonly sha256: string;
}

export type Upload = ChartPhotoFields & PhotoMetadata;

/** Consumes all of `chunks`. Validation of the request can still fail afterwards. */
export type WritePhoto = (chunks: AsyncIterable<Buffer>) => Promise<void>;

/** The persistence interface of the routes. */
export interface Storage {
  /**
   * Calls `receiveUpload` and returns the photo's ID once it is durable. Keeps nothing if `receiveUpload`
   * rejects. For a known `chartId`, keeps the first photo and returns its ID.
   */
  storePhoto(receiveUpload: (writePhoto: WritePhoto) => Promise<Upload>): Promise<string>;
  storeUsageEvent(event: UsageEvent): Promise<void>;
  /** Rejects with a 503 error if nothing can be stored. */
  checkHealth(): Promise<void>;
}
