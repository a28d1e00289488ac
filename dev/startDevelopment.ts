import { spawn } from 'node:child_process';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';
import { listenSettingsSchema, parseSettings } from '@server/settings';

const EXPO_ORIGINS = 'http://localhost:8081,http://127.0.0.1:8081';

const { HOST, PORT } = parseSettings(listenSettingsSchema, process.env);
const backend = process.env.DATABASE_URL
  ? { name: 'the server on PostgreSQL', entryPath: 'server/src/main.ts' }
  : { name: 'the stand-in server, because DATABASE_URL is unset', entryPath: 'dev/standInServer/main.ts' };

console.log(`Backend at ${HOST}:${PORT}: ${backend.name}`);
const backendProcess = spawn(process.execPath, ['--import', 'tsx', backend.entryPath], {
  cwd: PROJECT_DIRECTORY,
  env: { CORS_ORIGIN: EXPO_ORIGINS, LOG_LEVEL: 'warn', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo inherits the terminal for its QR code and keyboard shortcuts.
const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: __dirname,
    env: { ...process.env, EXPO_PUBLIC_BACKEND_PORT: String(PORT) },
    stdio: 'inherit',
  },
);

function stopProcesses(): void {
  backendProcess.kill();
  expoProcess.kill();
}

for (const childProcess of [backendProcess, expoProcess]) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
  });
}
process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
