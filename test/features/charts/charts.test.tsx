import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { RETENTION_DAYS } from '@/core/backend/chartPhotos';
import { SOLVER_INDEX_ASSET_PATH } from '@/data/solverIndex';
import { readAssetFile } from '@scripts/support/assetFiles';
import type { FakeServices } from '@test/fakes/fakeServices';
import {
  addGpsMetadata,
  createBlankPhoto,
  setNextPick,
  STARRY_PHOTO,
  STARRY_PHOTO_TITLE,
} from '@test/support/chartPhotos';
import { chartPhoto, openCharts, sendPhoto } from '@test/support/charts';
import { createUserServices, openTab, pressButton, pressControl, restartApp } from '@test/support/renderApp';

const EMPTY_STATE_TITLE = 'Name the stars in your photos';
const PURCHASE_BUTTON = 'Start my free week';
const SOLVED_ROW = new RegExp(`^${STARRY_PHOTO_TITLE}, .+, \\d+ stars matched$`);
const FAILED_ROW = /^Couldn't match stars/;

async function openFailedChart(): Promise<FakeServices> {
  const photo = await createBlankPhoto();
  return chartPhoto(await openCharts(), photo);
}

async function restartOnCharts(services: FakeServices): Promise<void> {
  await restartApp(services);
  await openTab('Charts');
}

/** Starts a solve that never ends, and waits until its chart is stored. */
async function startBlockedSolve(services: FakeServices): Promise<FakeServices> {
  services.readAssetBytes.mockImplementation((assetPath) =>
    assetPath === SOLVER_INDEX_ASSET_PATH ? new Promise(() => {}) : readAssetFile(assetPath),
  );
  setNextPick(services, STARRY_PHOTO);
  await pressButton('New chart');
  await waitFor(() => expect(services.readAssetBytes).toHaveBeenCalledWith(SOLVER_INDEX_ASSET_PATH));
  services.readAssetBytes.mockImplementation(readAssetFile);
  return services;
}

describe('starting a chart', () => {
  it('stays on the empty state when the picker is cancelled', async () => {
    await openCharts();

    await pressButton('New chart');

    expect(screen.getByRole('button', { name: 'New chart' })).toBeEnabled();
  });

  it('continues to the picker after a purchase', async () => {
    const services = await chartPhoto(await openCharts(), STARRY_PHOTO);
    await pressButton('Back');
    await pressButton('New chart');
    setNextPick(services, STARRY_PHOTO);

    await pressButton(PURCHASE_BUTTON);

    expect(await screen.findByText('In this photo')).toBeVisible();
  });

  it('replaces an unreadable photo with the next pick, which is still free', async () => {
    const services = await chartPhoto(await openCharts(), STARRY_PHOTO.subarray(0, 5000));
    expect(screen.getByRole('heading', { name: "Couldn't open this photo" })).toBeVisible();
    setNextPick(services, STARRY_PHOTO);

    await pressButton('Choose another photo');
    await screen.findByText('In this photo');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: SOLVED_ROW })).toBeVisible();
  });

  it('explains a photo that the picker cannot fetch', async () => {
    const { photoPicker } = await openCharts();
    photoPicker.pickPhoto.mockRejectedValue(new Error('Cannot load representation'));

    await pressButton('New chart');

    expect(await screen.findByText(/stored in the cloud/)).toBeVisible();
  });

  it('returns to the empty state on Cancel', async () => {
    await startBlockedSolve(await openCharts());

    await pressButton('Cancel');

    expect(await screen.findByText(EMPTY_STATE_TITLE)).toBeVisible();
  });

  it('finishes a solve that closing the app interrupted', async () => {
    await restartOnCharts(await startBlockedSolve(await openCharts()));

    await pressButton(/^Not charted yet/);
    await pressButton('Try again');

    expect(await screen.findByText('In this photo')).toBeVisible();
  });

  it('opens the paywall for the retry of a failed chart once the free chart is used', async () => {
    const services = await openFailedChart();
    await pressButton('Back');
    await chartPhoto(services, STARRY_PHOTO);
    await pressButton('Back');

    await pressButton(FAILED_ROW);
    await pressButton('Try this photo again');

    expect(await screen.findByRole('button', { name: PURCHASE_BUTTON })).toBeVisible();
  });

  it('recovers Android’s pending pick as an interrupted chart', async () => {
    const services = createUserServices();
    services.photoPicker.getPendingPhoto.mockResolvedValueOnce(
      services.photoPicker.createPickedPhoto(STARRY_PHOTO),
    );

    await openCharts(services);

    expect(await screen.findByRole('button', { name: /^Not charted yet/ })).toBeVisible();
  });
});

describe('a solved chart', () => {
  const listActiveLayers = () =>
    screen.getAllByRole('switch', { checked: true }).map(({ props }) => props.accessibilityLabel);

  it('shows the details of a listed object', async () => {
    await chartPhoto(await openCharts(), STARRY_PHOTO);

    await pressButton(/Vega/);

    expect(screen.getByRole('heading', { name: 'Vega' })).toBeOnTheScreen();
    expect(screen.getByText('Very bright · magnitude 0.0')).toBeOnTheScreen();
  });

  it('switches between its layers and the original', async () => {
    await chartPhoto(await openCharts(), STARRY_PHOTO);
    expect(listActiveLayers()).toEqual(['Lines', 'Names']);

    await pressControl('switch', 'Original');
    expect(listActiveLayers()).toEqual(['Original']);

    await pressControl('switch', 'Names');
    expect(listActiveLayers()).toEqual(['Names']);
  });

  it('lists the planets of a photo that has a time and zone', async () => {
    await chartPhoto(await openCharts(), STARRY_PHOTO);

    expect(screen.getByRole('button', { name: /^Jupiter/ })).toBeVisible();
  });

  it('says that planets are missing because the photo has no time zone', async () => {
    const exif = { IFD2: { DateTimeOriginal: '2026:08:05 22:40:00' } };
    const photo = await sharp(STARRY_PHOTO).withExif(exif).jpeg({ quality: 95 }).toBuffer();

    await chartPhoto(await openCharts(), photo);

    expect(screen.getByText(/has a time but no time zone/)).toBeVisible();
  });

  it('shares a JPEG of about 2000 px', async () => {
    const { sharing } = await chartPhoto(await openCharts(), STARRY_PHOTO);

    await pressButton('Share');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());

    const { format, width, height } = await sharp(
      Buffer.from(sharing.shareJpeg.mock.calls[0][0], 'base64'),
    ).metadata();
    expect([format, Math.max(width, height)]).toEqual(['jpeg', 2040]);
  });

  it('keeps its list when the photo file is missing', async () => {
    const services = await chartPhoto(await openCharts(), STARRY_PHOTO);
    services.photoFiles.filesByUri.clear();
    await restartOnCharts(services);

    await pressButton(SOLVED_ROW);

    expect(await screen.findByText('This photo is missing')).toBeVisible();
    expect(await screen.findByRole('button', { name: /Vega/ })).toBeVisible();
  });
});

describe('deleting', () => {
  it.each([
    ['Keep it', 1],
    ['Delete', 0],
  ])(
    'from a row’s accessibility action and then "%s" leaves %i charts',
    async (buttonName, expectedCount) => {
      await openFailedChart();
      await pressButton('Back');

      fireEvent(screen.getByRole('button', { name: FAILED_ROW }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      });
      await pressButton(buttonName);

      expect(screen.queryAllByRole('button', { name: FAILED_ROW })).toHaveLength(expectedCount);
    },
  );

  it('is offered for an unreadable record', async () => {
    const services = createUserServices();
    services.storage.values.set('chart/damaged', '{');
    await openCharts(services);

    await pressButton('Delete 1 chart');
    await pressButton('Delete');

    expect(screen.queryByText('Couldn’t read 1 chart')).toBeNull();
    expect(services.storage.values.has('chart/damaged')).toBe(false);
  });

  it('cancels a queued upload', async () => {
    const { backend, network } = await openFailedChart();
    await act(async () => network.setConnectionType('none'));
    await sendPhoto();

    await pressButton('Delete chart');
    await pressButton('Delete');
    await act(async () => network.setConnectionType('wifi'));

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeVisible();
    expect(backend.uploadChartPhoto).not.toHaveBeenCalled();
  });
});

describe('sending a photo', () => {
  it('states the retention period, and sends nothing without consent', async () => {
    const { backend } = await openFailedChart();

    await pressButton('Send this photo');
    expect(screen.getByText(new RegExp(`after ${RETENTION_DAYS} days`))).toBeOnTheScreen();
    await pressButton('Not now');

    expect(backend.uploadChartPhoto).not.toHaveBeenCalled();
  });

  it('shows "Sending" on a cellular connection that the user allowed', async () => {
    const { backend, network } = await openFailedChart();
    backend.uploadChartPhoto.mockReturnValue(new Promise(() => {}));
    await act(async () => network.setConnectionType('cellular'));

    await pressButton('Send this photo');
    await pressControl('radio', 'Wi-Fi or cellular');
    await pressButton('Agree and send');

    expect(screen.getByText('Sending')).toBeVisible();
  });

  it('shows "Not sent" after a 4xx, and "Sent" after a retry', async () => {
    const { backend } = await openFailedChart();
    backend.uploadChartPhoto.mockResolvedValueOnce({ status: 'rejected', httpStatus: 403 });

    await sendPhoto();
    expect(screen.getByText('Not sent')).toBeVisible();

    await pressButton('Retry sending');
    expect(screen.getByText('Sent')).toBeVisible();
  });

  it('sends a queued photo at the next launch, without its GPS metadata', async () => {
    const photo = await addGpsMetadata(await createBlankPhoto());
    const services = await chartPhoto(await openCharts(), photo);
    services.backend.uploadChartPhoto.mockResolvedValueOnce({ status: 'retryLater' });
    await sendPhoto();

    await restartOnCharts(services);

    expect(await screen.findByText('Sent')).toBeVisible();
    const [{ photoUri }] = services.backend.uploadChartPhoto.mock.calls[1];
    expect(Buffer.from(services.photoFiles.filesByUri.get(photoUri)!).includes('Exif')).toBe(false);
  });
});
