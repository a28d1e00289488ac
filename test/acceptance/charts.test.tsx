import { screen } from '@testing-library/react-native';

import { CLOUDY_PHOTO, STARRY_PHOTO, STARRY_PHOTO_TITLE } from '@test/support/chartPhotos';
import { chartPhoto, openCharts, sendPhoto } from '@test/support/charts';
import { createUserServices, openTab, pressButton, restartApp } from '@test/support/renderApp';

it('acceptance check 8: a free user’s first photo becomes a saved chart, and the second opens the paywall', async () => {
  const services = await chartPhoto(await openCharts(), STARRY_PHOTO);
  expect(screen.getByRole('heading', { name: STARRY_PHOTO_TITLE })).toBeVisible();
  expect(screen.getByRole('button', { name: /Vega/ })).toBeVisible();

  await restartApp(services);
  await openTab('Charts');
  expect(await screen.findByText(STARRY_PHOTO_TITLE)).toBeVisible();

  await pressButton('New chart');
  expect(await screen.findByRole('button', { name: 'Start my free week' })).toBeVisible();
  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

it('acceptance check 9: a cloudy photo is not matched, and sending it offline queues it', async () => {
  const services = createUserServices();
  services.network.setConnectionType('none');

  await chartPhoto(await openCharts(services), CLOUDY_PHOTO);
  expect(screen.getByRole('heading', { name: "Couldn't match stars" })).toBeVisible();
  expect(screen.getByText(/Clouds, .+ may be hiding/)).toBeVisible();

  await sendPhoto();
  expect(screen.getByText('Queued')).toBeVisible();
  expect(services.backend.uploadChartPhoto).not.toHaveBeenCalled();
});
