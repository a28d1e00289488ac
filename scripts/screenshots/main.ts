import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { countNonRedPixels, listControlDefects } from '@scripts/browser/audits';
import { exportPreview } from '@scripts/browser/exportPreview';
import { findChromiumPath, type Preview, startPreview } from '@scripts/browser/preview';
import { printJsonLine, reportFailure, runCommand } from '@scripts/support/commandLine';
import { importModule, listModuleNames } from '@scripts/support/modules';

import { openScreenState, type ScreenState, STATE_DIRECTORY } from './screenState';
import { scaleText } from './textScale';

const PIXEL_RATIO = 2;
/** All pages share one GPU process, which limits the gain from more. */
const MAX_PAGE_COUNT = 4;
const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [NAME_PREFIX...] ' +
  '[--size 390x844] [--mode both|default|night] [--text-scale 1] [--skip-export]';

const optionsSchema = z.object({
  outputDirectory: z.string(),
  namePrefixes: z.array(z.string()),
  size: z
    .string()
    .regex(/^\d+x\d+$/)
    .default('390x844'),
  mode: z.enum(['both', 'default', 'night']).default('both'),
  'text-scale': z.coerce.number().min(1).max(2).default(1),
  'skip-export': z.boolean().default(false),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      size: { type: 'string' },
      mode: { type: 'string' },
      'text-scale': { type: 'string' },
      'skip-export': { type: 'boolean' },
    },
  });
  const [outputDirectory, ...namePrefixes] = positionals;
  const { data, error } = optionsSchema.safeParse({ ...values, outputDirectory, namePrefixes });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

/** Returns the first state of each feature, then the second of each, so that the main screens are captured first. */
async function loadScreenStates(namePrefixes: string[]): Promise<ScreenState[]> {
  const modules = await Promise.all(
    listModuleNames(STATE_DIRECTORY).map((name) =>
      importModule<{ SCREEN_STATES: ScreenState[] }>(STATE_DIRECTORY, name),
    ),
  );
  return modules
    .flatMap((module) => module.SCREEN_STATES.map((state, stateIndex) => ({ state, stateIndex })))
    .sort((a, b) => a.stateIndex - b.stateIndex)
    .map(({ state }) => state)
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function captureState(preview: Preview, state: ScreenState, nightMode: boolean, options: Options) {
  const [width, height] = options.size.split('x').map(Number);
  const { page, errorMessages } = await openScreenState(preview, state, {
    settings: { nightMode },
    viewport: { width, height },
    pixelRatio: PIXEL_RATIO,
  });
  if (options['text-scale'] > 1) await scaleText(page, options['text-scale']);
  const filePath = path.join(options.outputDirectory, `${state.name}${nightMode ? '.night' : ''}.png`);
  const screenshot = await page.screenshot({ path: filePath });
  const controlDefects = await listControlDefects(page);
  const nonRedPixelCount = nightMode ? await countNonRedPixels(screenshot) : undefined;
  await page.close();
  printJsonLine({ filePath, errorMessages, controlDefects, nonRedPixelCount });
}

runCommand(async (args) => {
  const options = parseOptions(args);
  const nightModes = { both: [false, true], default: [false], night: [true] }[options.mode];
  findChromiumPath();
  if (!options['skip-export']) await exportPreview();

  const states = await loadScreenStates(options.namePrefixes);
  const captureQueue = states
    .flatMap((state) => nightModes.map((nightMode) => ({ state, nightMode })))
    .values();
  const preview = await startPreview();

  async function runQueuedCaptures(): Promise<void> {
    for (const { state, nightMode } of captureQueue) {
      await captureState(preview, state, nightMode, options).catch(reportFailure);
    }
  }

  const pageCount = Math.min(availableParallelism(), MAX_PAGE_COUNT);
  await Promise.all(Array.from({ length: pageCount }, runQueuedCaptures));
  await preview.close();
});
