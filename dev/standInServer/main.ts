import { runCommand } from '@scripts/support/commandLine';
import { listenSettingsSchema, parseSettings } from '@server/settings';

import { startStandInServer } from './server';

runCommand(async () => {
  const settings = parseSettings(listenSettingsSchema, process.env);
  const { url } = await startStandInServer(settings.PORT, settings.HOST);
  console.log(`Stand-in server listening at ${url}`);
});
