import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { SolvedOutcome } from '@/core/charts/chart';
import { computePhotoField } from '@/core/solver/photoCamera';
import { yieldToEventLoop } from '@/services/scheduling';
import { createAppModel } from '@/state/appModel';
import { getChartRecord } from '@/state/charts/chartRecords';
import { serializeRecord } from '@/state/persistence';
import { createFakeServices } from '@test/fakes/fakeServices';
import { CLOUDY_PHOTO, createBlankPhoto, setNextPick, STARRY_PHOTO } from '@test/support/chartPhotos';

async function waitUntil(predicate: () => boolean): Promise<void> {
  while (!predicate()) await yieldToEventLoop();
}

async function launchStores(services = createFakeServices()) {
  const { charts, chartJob, entitlement } = (await createAppModel(services)).stores;
  await charts.getState().loadCharts();

  async function chartPhoto(photo: Uint8Array) {
    setNextPick(services, photo);
    const chartId = await chartJob.getState().startNewChart();
    await waitUntil(() => chartJob.getState().job === null);
    return charts.getState().charts.find(({ id }) => id === chartId)!;
  }

  const countStoredData = () => ({
    recordCount: [...services.storage.values.keys()].filter((key) => key.startsWith('chart/')).length,
    fileCount: services.photoFiles.filesByUri.size,
    chartsUsed: entitlement.getState().chartsUsed,
  });
  return { services, charts, chartJob, chartPhoto, countStoredData };
}

const NO_DATA = { recordCount: 0, fileCount: 0, chartsUsed: 0 };

describe('a new chart', () => {
  it.each([
    ['solved', STARRY_PHOTO, 1],
    ['failed', CLOUDY_PHOTO, 0],
  ])(
    'that is %s keeps one record and two files, and counts only if solved',
    async (status, photo, chartsUsed) => {
      const { chartPhoto, countStoredData } = await launchStores();

      const chart = await chartPhoto(photo);

      expect(chart.outcome.status).toBe(status);
      expect(countStoredData()).toEqual({ recordCount: 1, fileCount: 2, chartsUsed });
    },
  );

  it('is solved upright when the photo has an EXIF orientation', async () => {
    const { chartPhoto } = await launchStores();
    const sidewaysPhoto = await sharp(STARRY_PHOTO)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .webp({ quality: 95, effort: 0 })
      .toBuffer();

    const charts = [await chartPhoto(STARRY_PHOTO), await chartPhoto(sidewaysPhoto)];

    const [upright, sideways] = charts.map(({ outcome }) =>
      computePhotoField((outcome as SolvedOutcome).camera),
    );
    expect(sideways.rotationDeg).toBeCloseTo(upright.rotationDeg, 0);
  });

  it.each([
    ['empty', new Uint8Array()],
    ['unsupportedFormat', Buffer.from('This is not a photo.')],
    ['truncated', STARRY_PHOTO.subarray(0, 5000)],
    ['undecodable', new Uint8Array([0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9])],
  ])('is refused before decoding with the cause %s, and leaves nothing', async (cause, photo) => {
    const { services, chartJob, chartPhoto, countStoredData } = await launchStores();

    await chartPhoto(photo);

    expect(chartJob.getState().importFailure?.cause).toBe(cause);
    expect(services.photoDecoder.decodePhoto).not.toHaveBeenCalled();
    expect(countStoredData()).toEqual(NO_DATA);
  });

  it('is refused without reading a file above the size limit', async () => {
    const { services, chartJob } = await launchStores();
    const readBytes = jest.fn();
    services.photoPicker.pickPhoto.mockResolvedValue({
      uri: '',
      sizeBytes: 2e9,
      readBytes,
      deleteFile: () => {},
    });

    await chartJob.getState().startNewChart();
    await waitUntil(() => chartJob.getState().job === null);

    expect(chartJob.getState().importFailure?.cause).toBe('fileTooLarge');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('leaves nothing when the disk fills between its two files', async () => {
    const { services, chartJob, chartPhoto, countStoredData } = await launchStores();
    const { writeFile } = services.photoFiles;
    writeFile
      .mockImplementationOnce(writeFile.getMockImplementation()!)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await chartPhoto(STARRY_PHOTO);

    expect(chartJob.getState().importFailure?.cause).toBe('notSaved');
    expect(countStoredData()).toEqual(NO_DATA);
  });

  it('is kept when the picker’s file cannot be deleted', async () => {
    const { services, charts, chartJob } = await launchStores();
    services.photoPicker.pickPhoto.mockResolvedValue({
      ...services.photoPicker.createPickedPhoto(await createBlankPhoto()),
      deleteFile() {
        throw new Error('ENOENT');
      },
    });

    await chartJob.getState().startNewChart();
    await waitUntil(() => chartJob.getState().job === null);

    expect(charts.getState().charts).toHaveLength(1);
  });

  it.each(['reading', 'detecting', 'matching'])('leaves nothing when cancelled while %s', async (stage) => {
    const { chartJob, chartPhoto, countStoredData } = await launchStores();
    chartJob.subscribe(({ job, cancelJob }) => {
      if (job && (job.progress?.stage ?? 'reading') === stage) cancelJob();
    });

    await chartPhoto(STARRY_PHOTO);
    await waitUntil(() => countStoredData().fileCount === 0 || countStoredData().chartsUsed > 0);

    expect(countStoredData()).toEqual(NO_DATA);
  });

  it('cannot start while another is being picked or solved', async () => {
    const { services, chartJob, chartPhoto } = await launchStores();
    chartJob.subscribe(({ isPicking, job, startNewChart }) => (isPicking || job) && startNewChart());

    await chartPhoto(STARRY_PHOTO);

    expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('stored charts', () => {
  it('stay counted after their record and files are deleted', async () => {
    const { charts, chartPhoto, countStoredData } = await launchStores();

    await charts.getState().deleteChart((await chartPhoto(STARRY_PHOTO)).id);

    expect(countStoredData()).toEqual({ ...NO_DATA, chartsUsed: 1 });
  });

  it('are not read at launch', async () => {
    const { services, chartPhoto } = await launchStores();
    const { id } = await chartPhoto(await createBlankPhoto());
    const getItem = jest.spyOn(services.storage, 'getItem');

    await createAppModel(services);

    expect(getItem).not.toHaveBeenCalledWith(getChartRecord(id).key);
  });

  it('fit 500 in a quarter of Android’s 6 MB, and load newest first', async () => {
    const { services, chartPhoto } = await launchStores();
    const expectedCharts = [await chartPhoto(STARRY_PHOTO)];
    while (expectedCharts.length < 500) {
      const chart = {
        ...expectedCharts[0],
        id: randomUUID(),
        createdAtMs: expectedCharts[0].createdAtMs + 1,
      };
      const record = getChartRecord(chart.id);
      services.storage.values.set(record.key, serializeRecord(record, chart));
      expectedCharts.unshift(chart);
    }

    const { charts } = await launchStores(services);

    expect([...services.storage.values].join('').length).toBeLessThan(1.5e6);
    expect(charts.getState().charts.map(({ id }) => id)).toEqual(expectedCharts.map(({ id }) => id));
  });

  it.each([
    ['corrupt', '{"formatVersion":1,"da'],
    ['of a newer format', '{"formatVersion":2,"data":{}}'],
  ])('keep every record and file when one record is %s', async (_, text) => {
    const { services, chartPhoto, countStoredData } = await launchStores();
    const intactChart = await chartPhoto(STARRY_PHOTO);
    const { id } = await chartPhoto(await createBlankPhoto());
    services.storage.values.set(getChartRecord(id).key, text);

    const { charts } = await launchStores(services);

    expect(charts.getState()).toMatchObject({ charts: [intactChart], unreadableChartIds: [id] });
    expect(countStoredData()).toEqual({ recordCount: 2, fileCount: 4, chartsUsed: 1 });
  });

  it('keep the files of a chart whose record was never saved, and report it as unreadable', async () => {
    const { services, chartPhoto, countStoredData } = await launchStores();
    services.storage.isDiskFull = true;
    const { id } = await chartPhoto(await createBlankPhoto());

    const { charts } = await launchStores(services);

    expect(charts.getState().unreadableChartIds).toEqual([id]);
    expect(countStoredData()).toEqual({ ...NO_DATA, fileCount: 2 });
  });

  it('lose a file without a record when the user deletes its chart', async () => {
    const services = createFakeServices();
    await services.photoFiles.writeFile(`${randomUUID()}.jpg`, STARRY_PHOTO);
    const { charts, countStoredData } = await launchStores(services);

    await charts.getState().deleteChart(charts.getState().unreadableChartIds[0]);

    expect(countStoredData()).toEqual(NO_DATA);
  });
});
