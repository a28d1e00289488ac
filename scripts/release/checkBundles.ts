import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { FONT_NAMES } from '@/data/assets';
import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_RELEASE_MEGABYTES = 30;
const EXPECTED_FONT_FILES = [...FONT_NAMES, 'Ionicons'].map((name) => `${name}.ttf`);
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|scripts|server|test)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportedBundle {
  /** The Hermes bytecode and every asset. */
  readonly sizeMegabytes: number;
  /** Every module and asset, relative to the repository root and starting with a slash. */
  readonly sourcePaths: readonly string[];
}

async function exportBundle(projectDirectory: string, platform: Platform): Promise<ExportedBundle> {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'starwend-export-'));
  const readJson = (filePath: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
  try {
    const exportArguments = [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ];
    await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
      cwd: projectDirectory,
    });

    const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
      readJson('metadata.json').fileMetadata[platform];
    const byteCount = [bundle, ...assets.map((asset) => asset.path)]
      .map((filePath) => statSync(path.join(outputDirectory, filePath)).size)
      .reduce((sum, size) => sum + size);
    return {
      sizeMegabytes: Number((byteCount / 1e6).toFixed(1)),
      sourcePaths: readJson(`${bundle}.map`).sources,
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function listReleaseViolations({ sizeMegabytes, sourcePaths }: ExportedBundle): string[] {
  const violations = sourcePaths
    .filter(
      (sourcePath) =>
        NON_RELEASE_SOURCE_PATTERN.test(sourcePath) ||
        (sourcePath.endsWith('.ttf') && !EXPECTED_FONT_FILES.includes(path.basename(sourcePath))),
    )
    .map((sourcePath) => `must not contain ${sourcePath}`);
  // This also verifies the path format on which NON_RELEASE_SOURCE_PATTERN depends.
  if (!sourcePaths.includes('/src/App.tsx')) violations.push('must contain /src/App.tsx');
  if (sizeMegabytes > MAX_RELEASE_MEGABYTES) violations.push(`must not exceed ${MAX_RELEASE_MEGABYTES} MB`);
  return violations;
}

async function checkReleaseBundle(platform: Platform): Promise<void> {
  const bundle = await exportBundle(PROJECT_DIRECTORY, platform);
  printJsonLine({ entry: 'release', platform, sizeMegabytes: bundle.sizeMegabytes });
  const violations = listReleaseViolations(bundle);
  if (violations.length > 0) throw new Error(`The ${platform} release bundle ${violations.join(', ')}`);
}

async function checkDevBundle(platform: Platform): Promise<void> {
  const { sizeMegabytes } = await exportBundle(path.join(PROJECT_DIRECTORY, 'dev'), platform);
  printJsonLine({ entry: 'dev', platform, sizeMegabytes });
}

runCommand(async () => {
  await Promise.all([...PLATFORMS.map(checkReleaseBundle), checkDevBundle('android')]);
});
