import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

import { PROJECT_DIRECTORY, readAssetFile } from '@scripts/support/assetFiles';

export interface HermesRun {
  /** The absolute path of a module that exports `runProgram(context: ProgramContext)`. */
  readonly programPath: string;
  /** A JSON value. */
  readonly input?: unknown;
  readonly assetPaths?: readonly string[];
  /** Further binary inputs, such as pixels, keyed by the name that the program reads. */
  readonly files?: Record<string, Uint8Array>;
}

const EXECUTABLE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Syntax that the VM runs natively, as the app's Hermes does. Lowering it would distort the timings. */
const NATIVE_SYNTAX_TRANSFORMS = [
  'transform-for-of',
  'transform-function-name',
  'transform-regenerator',
  'transform-template-literals',
  'transform-typeof-symbol',
];

async function bundleProgram(programPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import { runProgram } from ${JSON.stringify(programPath)};
        import { startProgram } from './program';
        startProgram(runProgram, programArguments);`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    target: 'es2020',
  });
  const lowered = await transformAsync(outputFiles[0].text, {
    cwd: PROJECT_DIRECTORY,
    configFile: false,
    compact: false,
    presets: [['@babel/preset-env', { modules: false, exclude: NATIVE_SYNTAX_TRANSFORMS }]],
  });
  return lowered?.code ?? '';
}

async function serializeArguments({ input = null, assetPaths = [], files = {} }: HermesRun): Promise<string> {
  const allFiles = { ...files };
  for (const assetPath of assetPaths) {
    allFiles[assetPath] = await readAssetFile(assetPath);
  }
  const binaryStrings = Object.fromEntries(
    Object.entries(allFiles).map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]),
  );
  return JSON.stringify({ input, binaryStrings });
}

/** Runs a program on the standalone Hermes VM and returns its output. The VM has no `Intl` or `TextDecoder`. */
export async function runOnHermes<Output>(run: HermesRun): Promise<Output> {
  const executablePath = require.resolve(`hermes-engine-cli/${EXECUTABLE_PATHS[process.platform]}`);
  const directory = await mkdtemp(path.join(os.tmpdir(), 'starwend-hermes-'));
  try {
    const scriptPath = path.join(directory, 'program.js');
    const script = `var programArguments = ${await serializeArguments(run)};\n${await bundleProgram(run.programPath)}`;
    await writeFile(scriptPath, script);
    const { stdout } = await promisify(execFile)(executablePath, ['-O', '-w', scriptPath], {
      maxBuffer: Infinity,
    });
    const { output, errorText } = JSON.parse(stdout);
    if (errorText) throw new Error(`${run.programPath} failed on Hermes: ${errorText}`);
    return output;
  } finally {
    await rm(directory, { recursive: true });
  }
}
