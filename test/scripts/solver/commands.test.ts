import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';

const VEGA = { raDeg: 279.2347, decDeg: 38.7837 };
const VEGA_IN_SAMPLE = { ...VEGA, xPx: 843.9, yPx: 357.5 };

let directory: string;

beforeAll(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'starwend-solver-'));
  cpSync(path.join(PROJECT_DIRECTORY, 'dev/photos'), directory, { recursive: true });
});

afterAll(() => rmSync(directory, { recursive: true }));

function runScript(scriptName: string, commandArguments: string[]) {
  const { status, stdout } = spawnSync('npm', ['run', '-s', scriptName, '--', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  return {
    exitCode: status,
    lines: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

function evaluateManifest(entries: object[]) {
  writeFileSync(path.join(directory, 'manifest.json'), JSON.stringify(entries));
  return runScript('evaluate:solver', [directory]);
}

describe('npm run solve', () => {
  let lines: Record<string, unknown>[];

  beforeAll(async () => {
    await sharp(path.join(directory, 'sample.jpg')).resize(2400).toFile(path.join(directory, 'large.jpg'));
    writeFileSync(path.join(directory, 'text.jpg'), 'not a photo');
    writeFileSync(path.join(directory, 'corrupt.heic'), '\0\0\0\x0cftypheic\0\0\0\x08meta\0\0\0\x08mdat');
    const fileNames = ['large.jpg', 'text.jpg', 'corrupt.heic', 'missing.jpg', '.', 'cloudy.jpg'];
    ({ lines } = runScript(
      'solve',
      fileNames.map((fileName) => path.join(directory, fileName)),
    ));
  });

  it('prints a line for each file, in order', () => {
    expect(lines).toMatchObject([
      { status: 'solved', widthPx: 2400, heightPx: 3200 },
      { status: 'unreadable', cause: 'unsupportedFormat' },
      { status: 'unreadable', cause: 'undecodable' },
      { status: 'unreadable', cause: 'inaccessible' },
      { status: 'unreadable', cause: 'inaccessible' },
      { status: 'failed', cause: 'tooFewStars' },
    ]);
  });

  it('projects stars to the pixels of the full-size photo', () => {
    expect(lines[0].projectedStars).toContainEqual({
      raDeg: expect.closeTo(VEGA.raDeg, 3),
      decDeg: expect.closeTo(VEGA.decDeg, 3),
      xPx: expect.closeTo(2 * VEGA_IN_SAMPLE.xPx + 0.5, 0),
      yPx: expect.closeTo(2 * VEGA_IN_SAMPLE.yPx + 0.5, 0),
    });
  });
});

describe('npm run evaluate:solver', () => {
  it('passes when every photo gets its expected result', () => {
    const output = evaluateManifest([
      { file: 'sample.jpg', expected: 'solved', checkStars: [VEGA_IN_SAMPLE] },
      { file: 'cloudy.jpg', expected: 'failed' },
    ]);

    expect(output).toMatchObject({
      exitCode: 0,
      lines: [{ verdict: 'correct' }, { verdict: 'refused' }, { isPassing: true }],
    });
  });

  it('fails on a wrong chart', () => {
    const output = evaluateManifest([
      { file: 'sample.jpg', expected: 'solved', checkStars: [{ ...VEGA, xPx: 100, yPx: 100 }] },
    ]);

    expect(output).toMatchObject({ exitCode: 1, lines: [{ verdict: 'wrong' }, { isPassing: false }] });
  });
});
