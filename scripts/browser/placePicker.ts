import type { Page } from 'playwright-core';

import { pressButton } from './actions';

export function searchPlaces(page: Page, searchText: string): Promise<void> {
  return page.getByLabel('Search places').fill(searchText);
}

/** In the open place picker, searches for `searchText` and presses the first row whose name matches `rowName`. */
export async function searchAndPickPlace(page: Page, searchText: string, rowName: RegExp): Promise<void> {
  await searchPlaces(page, searchText);
  await pressButton(page, rowName);
}
