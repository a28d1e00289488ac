import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

export const SKY_VIEWPORT = { width: 390, height: 844 };

/** Gives the Sky tab a phone's size. Jest has no layout engine, and the map starts loading at its first layout. */
export function startSkyLayout(): void {
  fireEvent(screen.getByTestId('sky-screen'), 'layout', { nativeEvent: { layout: SKY_VIEWPORT } });
}

/** Lays out the Sky tab, which must be open, and waits for its map. */
export async function layOutSky(): Promise<void> {
  await screen.findByTestId('sky-screen');
  startSkyLayout();
  await screen.findByLabelText('Sky map');
  await flushPromises();
}
