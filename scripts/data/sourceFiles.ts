import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of a file in a source package, such as `d3-celestial/data/stars.8.json`. */
export function getSourceFilePath(packageFilePath: string): string {
  return path.join(__dirname, 'node_modules', packageFilePath);
}

export function readSourceJson<Content>(packageFilePath: string): Content {
  return JSON.parse(readFileSync(getSourceFilePath(packageFilePath), 'utf8'));
}
