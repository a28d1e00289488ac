import { runCommand } from '@scripts/support/commandLine';

import { exportPreview } from './exportPreview';
import { findChromiumPath } from './preview';

runCommand(async () => {
  findChromiumPath();
  await exportPreview();
});
