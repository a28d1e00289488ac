import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

import { checkAndroidProject } from './native/androidProject';
import { checkIosProject } from './native/iosProject';

const ENTRY_DIRECTORIES = { release: '.', dev: 'dev' };

const PREBUILD_INPUT_PATHS = [
  'app.config.js',
  'assets/images',
  'dev/app.config.js',
  'dev/package.json',
  'modules',
  'package.json',
  'plugins',
];

function copyPrebuildInputs(copyDirectory: string): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(copyDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'));
}

/** Also throws if prebuild edits package.json, as it then would in a developer's working tree. */
function runPrebuild(projectDirectory: string): void {
  const readPackageJson = () => JSON.parse(readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'));
  const originalPackageJson = readPackageJson();
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  assert.deepEqual(readPackageJson(), originalPackageJson);
}

runCommand(async () => {
  const copyDirectory = mkdtempSync(path.join(realpathSync(os.tmpdir()), 'starwend-prebuild-'));
  try {
    copyPrebuildInputs(copyDirectory);
    for (const [entry, entryDirectory] of Object.entries(ENTRY_DIRECTORIES)) {
      const projectDirectory = path.join(copyDirectory, entryDirectory);
      runPrebuild(projectDirectory);
      checkIosProject(projectDirectory);
      printJsonLine({ entry, platform: 'ios', status: 'passed' });
      await checkAndroidProject(projectDirectory);
      printJsonLine({ entry, platform: 'android', status: 'passed' });
    }
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
});
