import fastify from 'fastify';

import { runCommand } from '@scripts/support/commandLine';

// The baseline of the route benchmarks: one empty route, without plugins or logging.
runCommand(async () => {
  const app = fastify().get('/', async () => ({}));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  console.log(`Listening on port ${new URL(url).port}`);
});
