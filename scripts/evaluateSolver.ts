import path from 'node:path';
import { parseArgs } from 'node:util';

import { computePercentile } from '@/core/math/scalars';
import type { SolverIndex } from '@/core/solver/solverIndex';
import { readPhoto } from '@scripts/solver/decodePhoto';
import { loadIndexWithCatalog } from '@scripts/solver/loadIndex';
import { type ManifestEntry, readManifest } from '@scripts/solver/manifest';
import { renderRandomField } from '@scripts/solver/randomFields';
import {
  judgeResult,
  measureOverlayErrorsPx,
  MIN_CORRECT_PERCENT,
  summarizeVerdicts,
  type Verdict,
} from '@scripts/solver/scoring';
import { solveTimed } from '@scripts/solver/solveFile';
import { readAssetFile } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

/** A line of output: a verdict and the figures behind it. */
type Evaluation = { readonly verdict: Verdict } & Record<string, unknown>;

const USAGE = 'Usage: npm run evaluate:solver -- [DIRECTORY] [--random-fields COUNT]';

async function evaluatePhoto(
  directory: string,
  entry: ManifestEntry,
  index: SolverIndex,
): Promise<Evaluation> {
  const { file, expected } = entry;
  const photo = await readPhoto(path.join(directory, file)).catch((error: Error) => error);
  if (photo instanceof Error) {
    return { file, status: 'unreadable', verdict: judgeResult(expected, null), message: photo.message };
  }
  const { result, durationMs } = solveTimed(photo.pixels, index);
  if (result.status === 'failed') {
    return { file, ...result, verdict: judgeResult(expected, null), durationMs };
  }

  const { camera, matchedStars, residualRmsPx } = result.solution;
  const errorsPx = measureOverlayErrorsPx(
    camera,
    photo.fullSize,
    expected === 'solved' ? entry.checkStars : [],
  );
  return {
    file,
    status: result.status,
    verdict: judgeResult(expected, errorsPx),
    durationMs,
    matchedStarCount: matchedStars.length,
    residualRmsPx,
    ...(errorsPx.length > 0 && {
      medianErrorPx: computePercentile(errorsPx, 50),
      maxErrorPx: Math.max(...errorsPx),
    }),
  };
}

function evaluateRandomField(seed: number, index: SolverIndex): Evaluation {
  const { result, durationMs } = solveTimed(renderRandomField(seed), index);
  return {
    seed,
    status: result.status,
    verdict: result.status === 'solved' ? 'wrong' : 'refused',
    durationMs,
  };
}

// libheif reports faults with console.log, and standard output holds only JSON lines.
console.log = console.error;

runCommand(async (commandArguments) => {
  const { positionals, values } = parseArgs({
    args: commandArguments,
    options: { 'random-fields': { type: 'string', default: '0' } },
    allowPositionals: true,
  });
  const randomFieldCount = Number(values['random-fields']);
  if (!Number.isInteger(randomFieldCount) || (positionals.length === 0 && randomFieldCount <= 0)) {
    throw new Error(USAGE);
  }

  const index = await loadIndexWithCatalog(readAssetFile);
  const verdicts: Verdict[] = [];
  function recordEvaluation(evaluation: Evaluation): void {
    printJsonLine(evaluation);
    verdicts.push(evaluation.verdict);
  }
  for (const directory of positionals) {
    for (const entry of await readManifest(directory)) {
      recordEvaluation(await evaluatePhoto(directory, entry, index));
    }
  }
  for (let seed = 1; seed <= randomFieldCount; seed++) recordEvaluation(evaluateRandomField(seed, index));

  const summary = summarizeVerdicts(verdicts);
  printJsonLine(summary);
  if (!summary.isPassing) {
    throw new Error(
      `Expected no wrong result and at least ${MIN_CORRECT_PERCENT}% correct, received ${JSON.stringify(summary.counts)}`,
    );
  }
});
