import { createInterface } from 'node:readline';

import { printJsonLine, runCommand } from '@scripts/support/commandLine';

import { answerQueryLine, loadAlmanacData } from './almanac/answers';

runCommand(async () => {
  const data = await loadAlmanacData();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() !== '') printJsonLine(await answerQueryLine(data, line));
  }
});
