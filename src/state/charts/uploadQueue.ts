import type { StoreApi } from 'zustand';

import { FULL_COPY, getCopyFileName } from '@/core/charts/photoCopies';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/core/time/intervals';
import type { UploadResult } from '@/services/backend';
import type { ConnectionType } from '@/services/network';
import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import type { Upload, UploadState } from './uploadStore';

const FIRST_RETRY_DELAY_MS = 15 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 30 * MS_PER_MINUTE;

const STATUS_BY_RESULT: Record<UploadResult['status'], Upload['status']> = {
  sent: 'sent',
  retryLater: 'queued',
  cancelled: 'queued',
  rejected: 'notSent',
  unreadable: 'notSent',
};

function isSendable({ status, allowsCellular }: Upload, connectionType: ConnectionType): boolean {
  return (
    status === 'queued' && (connectionType === 'wifi' || (connectionType === 'cellular' && allowsCellular))
  );
}

/** Sends the app's re-encoded copy, which has no metadata, and returns the upload's next status. */
async function sendPhoto(
  { backend, deviceInfo, logError, photoFiles }: Services,
  chartId: string,
  abortSignal: AbortSignal,
): Promise<Upload['status']> {
  try {
    const photoUri = await photoFiles.findFileUri(getCopyFileName(chartId, FULL_COPY));
    if (photoUri === null) return 'notSent';
    const { appVersion } = deviceInfo.details;
    const result = await backend.uploadChartPhoto({ chartId, appVersion, photoUri }, abortSignal);
    return STATUS_BY_RESULT[result.status];
  } catch (error) {
    logError(`Sending the photo of chart ${chartId}`, error);
    return 'notSent';
  }
}

/** Sends queued photos one at a time: now, on reconnect, on resume, and after a failure with exponential backoff. */
export function startUploadQueue(store: StoreApi<UploadState>, services: Services): Unsubscribe {
  const { lifecycle, logError, network } = services;
  let connectionType: ConnectionType = 'none';
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  /** Starts the next request, or aborts one that the queue or the connection no longer permits. */
  function advanceQueue(): void {
    const { uploads, sendingChartId } = store.getState();
    const sendableUploads = isStopped ? [] : uploads.filter((upload) => isSendable(upload, connectionType));
    if (sendingChartId !== null) {
      if (!sendableUploads.some(({ chartId }) => chartId === sendingChartId)) abortController.abort();
    } else if (retryTimer === undefined && sendableUploads.length > 0) {
      void sendUpload(sendableUploads[0]);
    }
  }

  function endBackoff(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    advanceQueue();
  }

  async function sendUpload(upload: Upload): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState({ sendingChartId: upload.chartId });
    const status = await sendPhoto(services, upload.chartId, signal);
    if (!signal.aborted) {
      failureCount = status === 'queued' ? failureCount + 1 : 0;
      if (failureCount > 0) {
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(endBackoff, delayMs);
      }
      // A failed upload moves to the end of the queue, so it cannot block the others.
      store.getState().saveUpload({ ...upload, status });
    }
    store.setState({ sendingChartId: null });
  }

  function updateConnectionType(currentType: ConnectionType): void {
    connectionType = currentType;
    endBackoff();
  }

  function checkConnection(): void {
    network
      .getConnectionType()
      .then(updateConnectionType, (error) => logError('Reading the connection type', error));
  }

  checkConnection();
  return combineSubscriptions(
    store.subscribe(advanceQueue),
    network.subscribeToConnectionType((currentType) => {
      // Android also reports changes of signal strength, which must not shorten the backoff.
      if (currentType !== connectionType) updateConnectionType(currentType);
    }),
    lifecycle.subscribeToForeground((isInForeground) => {
      if (isInForeground) checkConnection();
    }),
    () => {
      isStopped = true;
      endBackoff();
    },
  );
}
