import type { Page } from 'playwright-core';

const LAYOUT_DURATION_MS = 700;

/** Imitates the system's text size setting, which a browser lacks, by scaling the text that is on the page. */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !fontFamily.includes('ionicons'));
    for (const { element, fontSize, lineHeight } of textElements) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, textScale);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}
