import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { chartPhotoResponseSchema, PHOTO_PART_NAME } from '@/core/backend/chartPhotos';
import { CHART_PHOTOS_PATH, TIME_ZONE_PATH, USAGE_EVENTS_PATH } from '@/core/backend/routes';
import { timeZoneResponseSchema } from '@/core/backend/timeZoneLookup';
import { usageEventSchema } from '@/core/backend/usageEvents';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/core/time/intervals';
import { findUtcOffsetLookup } from '@/core/time/timeZones';
import type { Backend, UploadResult } from '@/services/backend';

const UPLOAD_TIMEOUT_MS = 3 * MS_PER_MINUTE;
const USAGE_EVENT_TIMEOUT_MS = 10 * MS_PER_SECOND;
const TIME_ZONE_TIMEOUT_MS = 5 * MS_PER_SECOND;
const COORDINATE_DECIMAL_COUNT = 2;

/** React Native's FormData takes a file reference; those of Node and browsers take a Blob. */
type PhotoPart = Blob | { readonly uri: string; readonly name: string; readonly type: string };

/** Must throw if the file is missing, which Android would otherwise report as a network error. */
export type CreatePhotoPart = (photoUri: string) => PhotoPart | Promise<PhotoPart>;

/**
 * Returns the response, whatever its status, or null after a network error, `timeoutMs` or `abortSignal`.
 * The deadline uses an abort signal because on iOS the `timeout` option measures idle time.
 */
async function sendRequest(
  request: AxiosRequestConfig,
  timeoutMs: number,
  abortSignal?: AbortSignal,
): Promise<AxiosResponse<unknown> | null> {
  if (abortSignal?.aborted) return null;

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  abortSignal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request({ ...request, signal: controller.signal, validateStatus: () => true });
  } catch (error) {
    if (axios.isAxiosError(error)) return null;
    throw error;
  } finally {
    clearTimeout(timer);
    abortSignal?.removeEventListener('abort', abortRequest);
  }
}

function parseUploadResponse({ status, data }: AxiosResponse<unknown>): UploadResult {
  if (status >= 400 && status < 500) return { status: 'rejected', httpStatus: status };

  const body = chartPhotoResponseSchema.safeParse(data);
  return status === 201 && body.success ? { status: 'sent', id: body.data.id } : { status: 'retryLater' };
}

export function createBackendClient(
  baseUrl: string,
  createPhotoPart: CreatePhotoPart,
  uploadTimeoutMs = UPLOAD_TIMEOUT_MS,
): Backend {
  return {
    async uploadChartPhoto({ photoUri, chartId, appVersion }, abortSignal) {
      const form = new FormData();
      form.append('chartId', chartId);
      form.append('appVersion', appVersion);
      try {
        // The DOM declaration of FormData omits React Native's file reference.
        form.append(PHOTO_PART_NAME, (await createPhotoPart(photoUri)) as Blob);
      } catch (cause) {
        return { status: 'unreadable', cause };
      }

      const request = { method: 'POST', baseURL: baseUrl, url: CHART_PHOTOS_PATH, data: form };
      const response = await sendRequest(request, uploadTimeoutMs, abortSignal);
      if (response) return parseUploadResponse(response);
      return { status: abortSignal?.aborted ? 'cancelled' : 'retryLater' };
    },

    async sendUsageEvent(event) {
      // Parsing removes any field outside the schema before it leaves the device.
      const data = usageEventSchema.parse(event);
      const request = { method: 'POST', baseURL: baseUrl, url: USAGE_EVENTS_PATH, data };
      await sendRequest(request, USAGE_EVENT_TIMEOUT_MS);
    },

    async lookUpTimeZone({ latitudeDeg, longitudeDeg }) {
      const params = {
        lat: latitudeDeg.toFixed(COORDINATE_DECIMAL_COUNT),
        lon: longitudeDeg.toFixed(COORDINATE_DECIMAL_COUNT),
      };
      const request = { method: 'GET', baseURL: baseUrl, url: TIME_ZONE_PATH, params };
      const response = await sendRequest(request, TIME_ZONE_TIMEOUT_MS);
      if (response?.status !== 200) return null;

      // The server's zone data can be newer than the phone's.
      const timeZone = timeZoneResponseSchema.safeParse(response.data).data?.timeZone;
      return timeZone && findUtcOffsetLookup(timeZone) ? timeZone : null;
    },
  };
}
