import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';

export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

/** The port of the exported preview's backend requests, which browser automation intercepts. */
export const PREVIEW_BACKEND_PORT = 8787;

/** Builds the dev entry for the browser into `PREVIEW_DIRECTORY`. */
export async function exportPreview(): Promise<void> {
  // Metro's default is one worker on two cores.
  const workerArguments = ['--max-workers', String(availableParallelism())];
  await promisify(execFile)('npm', ['run', 'export:web', '--workspace', 'dev', '--', ...workerArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_BACKEND_PORT: String(PREVIEW_BACKEND_PORT),
    },
  });
}
