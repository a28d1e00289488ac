import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { parseColor } from '@test/support/colors';
import { openTab, pressControl } from '@test/support/renderApp';
import { getLastFrame, launchSky, setUpSkyTests } from '@test/support/skyDriver';

setUpSkyTests();

async function launchAndEnableNightMode() {
  const sky = await launchSky();
  await pressControl('switch', 'Night mode');
  await sky.advanceTime();
  return sky.services;
}

/** Returns each colour in the props and styles of the mounted native views. */
function listViewColors(): string[] {
  const colors = screen.root
    .findAll((view) => typeof view.type === 'string' && !/^RNS/.test(view.type))
    .flatMap(({ props }) => Object.entries({ ...props, ...StyleSheet.flatten(props.style) }))
    .filter(([name, value]) => /color$/i.test(name) && typeof value === 'string')
    .map(([, color]) => color as string);
  return [...new Set(colors)];
}

function hasGreenOrBlue(color: string): boolean {
  const [, green, blue] = parseColor(color).channels;
  return green > 0 || blue > 0;
}

// test/browser/screenStates.test.ts checks the same rule on real pixels.
describe('acceptance check 12: night mode renders every tab in red only', () => {
  it.each([
    ['Sky', 'Freeze'],
    ['Calendar', 'Moon and Planets'],
    ['Charts', 'New chart'],
    ['Settings', 'Star shape'],
  ])('leaves no green or blue in the views of the %s tab', async (tabName, expectedText) => {
    await launchAndEnableNightMode();

    await openTab(tabName);
    await screen.findByText(expectedText);

    expect(listViewColors().filter(hasGreenOrBlue)).toEqual([]);
  });

  it('has green and blue while night mode is off', async () => {
    await launchSky();

    expect(listViewColors().some(hasGreenOrBlue)).toBe(true);
  });

  it('draws the map with the night palette', async () => {
    await launchAndEnableNightMode();

    expect(getLastFrame().options.isNightMode).toBe(true);
  });

  it('hides the system bars', async () => {
    const services = await launchAndEnableNightMode();

    expect(services.display.setSystemBarsHidden).toHaveBeenLastCalledWith(true);
  });
});
