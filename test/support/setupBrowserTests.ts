import { execFileSync } from 'node:child_process';

/** Jest's global setup for the Chromium tests. It runs outside Jest's module mapping, hence the subprocess. */
export default function exportPreviewOnce(): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/browser/preparePreview.ts'], { stdio: 'pipe' });
}
