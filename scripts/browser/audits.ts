import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'] as const;

/** Returns a description of each control on `page` that lacks a name, a state or a 44-point target. */
export async function listControlDefects(page: Page): Promise<string[]> {
  const defects: string[] = [];
  for (const role of CONTROL_ROLES) {
    const controls = await page.getByRole(role).evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
        state: element.ariaChecked ?? element.ariaSelected,
      })),
    );
    for (const { name, size, state } of controls) {
      if (!/[\p{L}\d]/u.test(name)) defects.push(`A ${role} has no accessible name`);
      if (size < MIN_TOUCH_SIZE) defects.push(`The ${role} "${name}" has a target of ${size} points`);
      if (state === null && ['checkbox', 'radio', 'switch', 'tab'].includes(role)) {
        defects.push(`The ${role} "${name}" has no state`);
      }
    }
  }
  return defects;
}

/** Returns the number of pixels of `screenshot` whose green or blue is above 0. */
export async function countNonRedPixels(screenshot: Buffer): Promise<number> {
  const rgb = await sharp(screenshot).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    if (rgb[offset + 1] > 0 || rgb[offset + 2] > 0) pixelCount++;
  }
  return pixelCount;
}
