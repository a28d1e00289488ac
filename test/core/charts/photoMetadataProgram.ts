import { readPhotoMetadata } from '@/core/charts/photoMetadata';
import type { ProgramContext } from '@scripts/hermes/program';

export async function runProgram({ readAssetBytes }: ProgramContext) {
  return readPhotoMetadata(await readAssetBytes('photo'));
}
