import { randomUUID } from 'node:crypto';

import { FULL_COPY, getCopyFileName } from '@/core/charts/photoCopies';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/core/time/intervals';
import { startUploadQueue } from '@/state/charts/uploadQueue';
import { createUploadStore } from '@/state/charts/uploadStore';
import { createPersistence } from '@/state/persistence';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchQueue(services = createFakeServices()) {
  const store = await createUploadStore(createPersistence(services));
  const stopQueue = startUploadQueue(store, services);
  await advanceTime();

  async function queuePhoto(allowsCellular = false): Promise<string> {
    const chartId = randomUUID();
    await services.photoFiles.writeFile(getCopyFileName(chartId, FULL_COPY), new Uint8Array(1));
    store.getState().saveUpload({ chartId, status: 'queued', allowsCellular });
    await advanceTime();
    return chartId;
  }

  const listStatuses = () => store.getState().uploads.map(({ status }) => status);
  return {
    services,
    store,
    stopQueue,
    queuePhoto,
    listStatuses,
    uploadPhoto: services.backend.uploadChartPhoto,
  };
}

async function setConnection({ network }: FakeServices, type: 'none' | 'cellular' | 'wifi'): Promise<void> {
  network.setConnectionType(type);
  await advanceTime();
}

/** Makes the next request stay in progress until it is aborted. */
function blockNextRequest({ backend }: FakeServices): void {
  backend.uploadChartPhoto.mockImplementationOnce(
    (_, abortSignal) =>
      new Promise((resolve) =>
        abortSignal!.addEventListener('abort', () => resolve({ status: 'cancelled' })),
      ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the stored copy with the chart ID and app version', async () => {
  const { queuePhoto, uploadPhoto } = await launchQueue();

  const chartId = await queuePhoto();

  const photoUri = `file:///document/charts/${chartId}.jpg`;
  expect(uploadPhoto.mock.calls.map(([upload]) => upload)).toEqual([
    { chartId, appVersion: '2.0.0', photoUri },
  ]);
});

it.each([
  [false, 'queued'],
  [true, 'sent'],
])(
  'on cellular, gives an upload with allowsCellular %p the status %s',
  async (allowsCellular, expectedStatus) => {
    const { services, queuePhoto, listStatuses } = await launchQueue();
    await setConnection(services, 'cellular');

    await queuePhoto(allowsCellular);

    expect(listStatuses()).toEqual([expectedStatus]);
  },
);

it('aborts a Wi-Fi-only request when the phone changes to cellular, and repeats it on Wi-Fi', async () => {
  const { services, queuePhoto, listStatuses, uploadPhoto } = await launchQueue();
  blockNextRequest(services);
  await queuePhoto();

  await setConnection(services, 'cellular');
  expect(uploadPhoto.mock.calls[0][1]?.aborted).toBe(true);

  await setConnection(services, 'wifi');
  expect(listStatuses()).toEqual(['sent']);
});

it('sends at launch an upload that was in progress when the app closed', async () => {
  const { services, queuePhoto, stopQueue } = await launchQueue();
  blockNextRequest(services);
  await queuePhoto();
  stopQueue();

  const { listStatuses } = await launchQueue(services);

  expect(listStatuses()).toEqual(['sent']);
});

it('doubles the retry delay from 15 s up to 30 min', async () => {
  const { queuePhoto, uploadPhoto } = await launchQueue();
  const attemptTimesMs: number[] = [];
  uploadPhoto.mockImplementation(async () => {
    attemptTimesMs.push(jest.now());
    return { status: 'retryLater' };
  });

  await queuePhoto();
  await advanceTime(2 * MS_PER_HOUR);

  const delaysS = attemptTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / MS_PER_SECOND);
  expect(delaysS).toEqual([15, 30, 60, 120, 240, 480, 960, 1800, 1800]);
});

it('ends the backoff when the app returns to the foreground', async () => {
  const { services, queuePhoto, listStatuses, uploadPhoto } = await launchQueue();
  uploadPhoto.mockResolvedValueOnce({ status: 'retryLater' });
  await queuePhoto();

  services.lifecycle.setInForeground(true);
  await advanceTime();

  expect(listStatuses()).toEqual(['sent']);
});

it('sends the other photos when one always fails', async () => {
  const { services, queuePhoto, listStatuses, uploadPhoto } = await launchQueue();
  await setConnection(services, 'none');
  const failingId = await queuePhoto();
  await queuePhoto();
  uploadPhoto.mockImplementation(async ({ chartId }) =>
    chartId === failingId ? { status: 'retryLater' } : { status: 'sent', id: chartId },
  );

  await setConnection(services, 'wifi');
  await advanceTime(15 * MS_PER_SECOND);

  expect(listStatuses()).toEqual(['sent', 'queued']);
});

it('sends each photo of a long queue once after a reconnect', async () => {
  const { services, queuePhoto, uploadPhoto } = await launchQueue();
  await setConnection(services, 'none');
  const chartIds: string[] = [];
  while (chartIds.length < 100) chartIds.push(await queuePhoto());

  await setConnection(services, 'wifi');

  expect(uploadPhoto.mock.calls.map(([{ chartId }]) => chartId)).toEqual(chartIds);
});

it('does not retry a rejected upload', async () => {
  const { queuePhoto, uploadPhoto } = await launchQueue();
  uploadPhoto.mockResolvedValue({ status: 'rejected', httpStatus: 403 });

  await queuePhoto();
  await advanceTime(MS_PER_HOUR);

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

it('marks an upload whose file is missing as not sent', async () => {
  const { services, queuePhoto, listStatuses } = await launchQueue();
  await setConnection(services, 'none');
  await queuePhoto();
  services.photoFiles.filesByUri.clear();

  await setConnection(services, 'wifi');

  expect(listStatuses()).toEqual(['notSent']);
});

it('aborts the request of a removed upload and does not restore it', async () => {
  const { services, store, queuePhoto, listStatuses, uploadPhoto } = await launchQueue();
  blockNextRequest(services);

  store.getState().removeUpload(await queuePhoto());
  await advanceTime();

  expect(uploadPhoto.mock.calls[0][1]?.aborted).toBe(true);
  expect(listStatuses()).toEqual([]);
});
