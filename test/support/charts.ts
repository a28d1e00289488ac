import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';

import { setNextPick } from './chartPhotos';
import { createUserServices, flushPromises, launchApp, openTab, pressButton } from './renderApp';

export async function openCharts(services = createUserServices()): Promise<FakeServices> {
  await launchApp(services);
  await openTab('Charts');
  return services;
}

/** From the Charts tab, picks `photo` and waits for its result or failure. */
export async function chartPhoto(services: FakeServices, photo: Uint8Array): Promise<FakeServices> {
  setNextPick(services, photo);
  await pressButton('New chart');
  await screen.findByText(/^(In this photo|Choose another photo)$/);
  await flushPromises();
  return services;
}

/** From a failed chart, agrees to send its photo. */
export async function sendPhoto(): Promise<void> {
  await pressButton('Send this photo');
  await pressButton('Agree and send');
}
