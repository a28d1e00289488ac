import { openTab, waitForText } from '@scripts/browser/actions';
import { applyScenario } from '@scripts/browser/openApp';

import type { ScreenState } from '../screenState';

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'shell-save-failed',
    async navigate(page) {
      await openTab(page, 'Settings');
      await applyScenario(page, { faults: { isDiskFull: true } });
      await page.getByRole('radio', { name: 'Sparkle' }).click();
      await waitForText(page, 'Couldn’t save your changes');
    },
  },
];
