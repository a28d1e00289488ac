import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { MOAB } from '@dev/samplePlaces';
import type { SimulatedLocationResult } from '@dev/standIns/simulatedLocation';
import { createFakeServices } from '@test/fakes/fakeServices';
import { completeOnboarding, requestLocationInOnboarding } from '@test/support/onboarding';
import { searchAndPickPlace } from '@test/support/placePicker';
import { launchApp, openTab, pressButton, pressControl, restartApp } from '@test/support/renderApp';

async function launchAndRequestLocation(result: SimulatedLocationResult) {
  const services = await launchApp(createFakeServices());
  services.location.setResult(result);
  await requestLocationInOnboarding();
  return services;
}

describe('location permission', () => {
  it('explains location and motion before the system prompt', async () => {
    const services = createFakeServices();
    const requestPermission = jest.spyOn(services.location, 'requestPermission');
    await launchApp(services);

    await pressButton('Get started');
    expect(screen.getByText(/It stays on your phone/)).toBeOnTheScreen();
    expect(screen.getByText(/Turns the map as you move/)).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Continue');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('names the place that it found', async () => {
    await launchAndRequestLocation({ status: 'located', observer: MOAB });

    expect(await screen.findByRole('button', { name: /^Moab/ })).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location access is off'],
    ['disabled', 'Location is switched off'],
    ['noFix', 'Couldn’t find your location'],
  ] as const)('opens the picker with the reason after %s', async (status, expectedReason) => {
    await launchAndRequestLocation({ status });

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search places')).toBeOnTheScreen();
  });

  it('uses a searched place after a denial', async () => {
    await launchAndRequestLocation({ status: 'denied' });

    await searchAndPickPlace('tromso', /^Tromsø/);
    await pressButton('Start stargazing');
    await openTab('Settings');

    expect(screen.getByRole('button', { name: /Tromsø/ })).toBeOnTheScreen();
  });

  it('can be finished without a place', async () => {
    await launchAndRequestLocation({ status: 'denied' });

    await pressButton('Back');
    await pressButton('Continue without a place');

    expect(await screen.findByRole('tab', { name: 'Sky' })).toBeSelected();
  });

  it('offers the picker while a fix is pending', async () => {
    await launchAndRequestLocation({ status: 'pending' });
    expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeBusy();

    await pressButton('Choose a place instead');

    expect(screen.getByLabelText('Search places')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  it('returns to the previous step', async () => {
    await launchApp(createFakeServices());
    await pressButton('Get started');

    await pressButton('Back');

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  });

  it('does not appear again after a restart', async () => {
    await restartApp(await completeOnboarding());

    expect(await screen.findByRole('tab', { name: 'Sky' })).toBeSelected();
  });
});

if (Platform.OS === 'android') {
  it('closes the picker and then returns one step with the system back button', async () => {
    const pressSystemBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await launchAndRequestLocation({ status: 'denied' });

    await pressSystemBack();
    expect(screen.getByRole('progressbar', { name: 'Step 3 of 3' })).toBeOnTheScreen();

    await pressSystemBack();
    expect(screen.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeOnTheScreen();
  });
}

describe('usage statistics', () => {
  it('sends nothing unless the user agrees', async () => {
    const { backend } = await completeOnboarding();

    expect(backend.sendUsageEvent).not.toHaveBeenCalled();
  });

  it('sends events after the user agrees', async () => {
    const { backend } = await launchAndRequestLocation({ status: 'located', observer: MOAB });

    await pressControl('switch', /Send usage statistics/);
    await pressButton('Start stargazing');

    expect(backend.sendUsageEvent).toHaveBeenCalledWith(expect.objectContaining({ feature: 'sky.open' }));
  });
});
