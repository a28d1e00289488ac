import { createObservingSite } from '@/core/astronomy/observingSite';
import { findEvents } from '@/core/events/eventSearch';
import { createAppModel } from '@/state/appModel';
import { findEventsInSlices } from '@/state/slicedEventSearch';
import { LONDON } from '@dev/samplePlaces';
import { createFakeServices } from '@test/fakes/fakeServices';

const WINDOW = { startMs: Date.parse('2027-01-08T21:00Z'), endMs: Date.parse('2027-03-22T10:00Z') };

async function startSearch() {
  const appModel = await createAppModel(createFakeServices());
  const ephemeris = await appModel.data.loadEphemeris(WINDOW);
  const abortController = new AbortController();
  const onResult = jest.fn();
  jest.useFakeTimers();
  const search = findEventsInSlices(appModel, LONDON, WINDOW, abortController.signal).then(onResult);
  await jest.advanceTimersToNextTimerAsync();
  const expectedEvents = findEvents(ephemeris, createObservingSite(LONDON), WINDOW);
  return { abortController, environment: appModel.stores.environment, expectedEvents, onResult, search };
}

afterEach(() => jest.useRealTimers());

it('finds the events of an unsliced search over several turns of the event loop', async () => {
  const { expectedEvents, onResult } = await startSearch();
  expect(onResult).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();

  expect(onResult).toHaveBeenCalledWith(expectedEvents);
});

it('returns null at the first slice after an abort', async () => {
  const { abortController, onResult } = await startSearch();

  abortController.abort();
  await jest.advanceTimersToNextTimerAsync();

  expect(onResult).toHaveBeenCalledWith(null);
});

it('finishes without timers once the app is in the background', async () => {
  const { environment, expectedEvents, onResult, search } = await startSearch();

  environment.setState({ isInForeground: false });
  await search;

  expect(onResult).toHaveBeenCalledWith(expectedEvents);
});
