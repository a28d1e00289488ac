import path from 'node:path';

import { runCommand } from '@scripts/support/commandLine';
import { importModule } from '@scripts/support/modules';

/** The modules of `builders/`, in dependency order: a builder may read the assets of those before it. */
const BUILDER_NAMES = ['catalog', 'solverIndex', 'ephemeris', 'lightPollution', 'settlements', 'darkPlaces'];

interface Builder {
  buildAssets(): Promise<void>;
}

runCommand(async (requestedNames) => {
  const unknownName = requestedNames.find((name) => !BUILDER_NAMES.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Builder name must be one of ${BUILDER_NAMES.join(', ')}, received "${unknownName}"`);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : BUILDER_NAMES) {
    console.error(`Building ${name}`);
    const builder = await importModule<Builder>(path.join(__dirname, 'builders'), name);
    await builder.buildAssets();
  }
});
