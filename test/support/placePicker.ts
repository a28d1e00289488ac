import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises, pressButton } from './renderApp';

export async function searchPlaces(searchText: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Search places'), searchText);
  await flushPromises();
}

/** In the open place picker, searches for `searchText` and presses the one row whose name matches `rowName`. */
export async function searchAndPickPlace(searchText: string, rowName: string | RegExp): Promise<void> {
  await searchPlaces(searchText);
  await pressButton(rowName);
}
