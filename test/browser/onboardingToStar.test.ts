import { waitForText } from '@scripts/browser/actions';
import { completeOnboarding, FRESH_INSTALL } from '@scripts/browser/onboarding';
import { openApp } from '@scripts/browser/openApp';
import { tapObject } from '@scripts/browser/sky';
import { setUpPreview } from '@test/support/preview';
import { SIRIUS, WINTER_NIGHT_UTC } from '@test/support/skyScenes';

const getPreview = setUpPreview();

it('goes from a fresh install through onboarding to a tapped star without a console error', async () => {
  const { page, errorMessages } = await openApp(getPreview(), {
    ...FRESH_INSTALL,
    timeUtc: WINTER_NIGHT_UTC,
  });

  await completeOnboarding(page);
  await tapObject(page, SIRIUS, WINTER_NIGHT_UTC);
  await waitForText(page, 'Magnitude');

  expect(await page.getByRole('heading').allTextContents()).toEqual(['Sirius']);
  expect(errorMessages).toEqual([]);
});
