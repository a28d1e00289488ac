import type { Observer } from '@/core/astronomy/coordinates';
import type { ChartPhotoFields } from '@/core/backend/chartPhotos';
import type { UsageEvent } from '@/core/backend/usageEvents';

export interface ChartPhotoUpload extends ChartPhotoFields {
  /** The file is sent unchanged, so the caller removes its GPS metadata first. */
  readonly photoUri: string;
}

export type UploadResult =
  | { readonly status: 'sent'; readonly id: string }
  /** A timeout, no network, a 5xx, or a response that is not the server's, as from a captive portal. */
  | { readonly status: 'retryLater' }
  /** A 4xx. */
  | { readonly status: 'rejected'; readonly httpStatus: number }
  /** The file at `photoUri` could not be read, so no request was made. */
  | { readonly status: 'unreadable'; readonly cause: unknown }
  /** The caller's `abortSignal` was aborted. */
  | { readonly status: 'cancelled' };

/** No method rejects for a network or server failure. */
export interface Backend {
  /** Idempotent: the server stores one photo for each `chartId`. */
  uploadChartPhoto(upload: ChartPhotoUpload, abortSignal?: AbortSignal): Promise<UploadResult>;
  /** Drops the event if the request fails. Rejects if `event` does not match `usageEventSchema`. */
  sendUsageEvent(event: UsageEvent): Promise<void>;
  /** Sends `observer` rounded to 0.01°. Returns an IANA zone that the phone knows, or null after 5 s or any failure. */
  lookUpTimeZone(observer: Observer): Promise<string | null>;
}
