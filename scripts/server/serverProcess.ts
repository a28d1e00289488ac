import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const SERVER_ENTRY_PATH = 'server/src/main.ts';

type Environment = Record<string, string>;

interface ScriptProcess {
  readonly pid: number | undefined;
  readonly output: { readonly stdout: string; readonly stderr: string };
  /** Resolves to null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  /** Rejects with standard error if the process exits before its standard output matches `pattern`. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray>;
  /** Sends `signal` and returns `exitCode`. */
  killProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends ScriptProcess {
  readonly url: string;
}

/** Runs a TypeScript file, given relative to the repository, with only the variables of `environment`. */
export function spawnScript(scriptArguments: string[], environment: Environment): ScriptProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: REPOSITORY_ROOT,
    env: { NODE_ENV: 'production', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      function matchOutput(): void {
        const match = pattern.exec(output.stdout);
        if (!match) return;
        child.stdout.off('data', matchOutput);
        resolve(match);
      }
      child.stdout.on('data', matchOutput);
      matchOutput();
      exitCode.then(() => reject(new Error(output.stderr)), reject);
    });
  }

  function killProcess(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return { pid: child.pid, output, exitCode, waitForOutput, killProcess };
}

/** Starts a server on loopback, on a free port unless `environment` sets `PORT`. */
export async function startServerProcess(
  environment: Environment,
  entryPath = SERVER_ENTRY_PATH,
): Promise<ServerProcess> {
  const serverProcess = spawnScript([entryPath], { PORT: '0', ...environment });
  const [, port] = await serverProcess.waitForOutput(/Listening on port (\d+)\D/);
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
