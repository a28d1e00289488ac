import { isSupportedTime } from '@/core/astronomy/ephemerisLayout';
import type { Place } from '@/core/places/place';
import { createSkyStore, selectIsFrozen } from '@/state/skyStore';
import { SYDNEY } from '@dev/samplePlaces';

function createPreviewingStore(place: Place | null) {
  const store = createSkyStore();
  store
    .getState()
    .previewEvent({ title: 'Full Moon', timeMs: 0, place, object: null }, { altitudeDeg: 30, azimuthDeg: 0 });
  return store;
}

it('keeps the user’s own freeze when a preview ends', () => {
  const store = createSkyStore();
  store.getState().setFrozen(true);
  store.getState().previewTime(0);

  store.getState().endPreview();

  expect(selectIsFrozen(store.getState())).toBe(true);
});

it('keeps the place but drops the event when another date is picked', () => {
  const store = createPreviewingStore(SYDNEY);

  store.getState().previewDate(1000);

  expect(store.getState().preview).toEqual({ place: SYDNEY, title: null, object: null, timeMs: 1000 });
});

it('ends the preview of another place even if the previewed time is to be kept', () => {
  const store = createPreviewingStore(SYDNEY);

  store.getState().returnToOwnSky({ keepsPreviewTime: true });

  expect(store.getState().preview).toBeNull();
});

it.each(['1899-12-31T21:00:00Z', '2101-01-01T03:00:00Z'])(
  'clamps a preview of %s to the supported years',
  (timeUtc) => {
    const store = createSkyStore();

    store.getState().previewTime(Date.parse(timeUtc));

    expect(isSupportedTime(store.getState().preview!.timeMs)).toBe(true);
  },
);
