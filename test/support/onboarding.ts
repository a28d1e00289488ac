import type { Place } from '@/core/places/place';
import { LONDON } from '@dev/samplePlaces';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

import { launchApp, pressButton } from './renderApp';

/** Goes from the first step of onboarding to the location request. */
export async function requestLocationInOnboarding(): Promise<void> {
  await pressButton('Get started');
  await pressButton('Continue');
}

/** Launches a fresh install on a phone at `place`, allows location, and finishes onboarding on the Sky tab. */
export async function completeOnboarding(
  place: Place = LONDON,
  services = createFakeServices(),
): Promise<FakeServices> {
  services.clock.setTimeZone(place.timeZone);
  await launchApp(services);
  services.location.setResult({ status: 'located', observer: place });
  await requestLocationInOnboarding();
  await pressButton('Start stargazing');
  return services;
}
