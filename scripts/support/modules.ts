import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Returns the names, without extension and in alphabetical order, of the TypeScript files in `directory`. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}

export function importModule<Exports>(directory: string, moduleName: string): Promise<Exports> {
  return import(pathToFileURL(path.join(directory, `${moduleName}.ts`)).href);
}
