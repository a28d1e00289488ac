import type { Page } from 'playwright-core';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Presses the first button whose accessible name equals a string `name` or matches a pattern. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls the first element with `text` to the top of its list. */
export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Waits until `imageCount` rendered images are on screen. */
export function waitForImages(page: Page, imageCount = 1): Promise<void> {
  return page
    .locator('img[src^="data:"]')
    .filter({ visible: true })
    .nth(imageCount - 1)
    .waitFor();
}
