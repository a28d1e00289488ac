import { useAppStore } from '@/hooks/useApp';
import type { Upload } from '@/state/charts/uploadStore';

export type UploadStatus = Upload['status'] | 'sending';

export const UPLOAD_STATUS_LABELS: Record<UploadStatus, string> = {
  sending: 'Sending',
  queued: 'Queued',
  sent: 'Sent',
  notSent: 'Not sent',
};

/** Returns null if the user has not agreed to send the chart's photo. */
export function useUploadStatus(chartId: string): UploadStatus | null {
  return useAppStore('uploads', ({ uploads, sendingChartId }) => {
    const status = uploads.find((upload) => upload.chartId === chartId)?.status ?? null;
    return status === 'queued' && sendingChartId === chartId ? 'sending' : status;
  });
}
