import { loadIndexWithCatalog } from '@scripts/solver/loadIndex';
import { solveFile } from '@scripts/solver/solveFile';
import { readAssetFile } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

// libheif reports faults with console.log, and standard output holds only JSON lines.
console.log = console.error;

runCommand(async (filePaths) => {
  if (filePaths.length === 0) throw new Error('Usage: npm run -s solve -- PHOTO...');
  const index = await loadIndexWithCatalog(readAssetFile);
  for (const filePath of filePaths) {
    printJsonLine(await solveFile(filePath, index));
  }
});
