import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FONT_NAMES, type FontName, getFontAssetPath } from '@/data/assets';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const FONT_MODULE_PATHS: Record<FontName, string> = {
  Cinzel_500Medium: '@expo-google-fonts/cinzel/500Medium/Cinzel_500Medium.ttf',
  Inter_400Regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  Inter_600SemiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  PlayfairDisplay_600SemiBold:
    '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf',
};

function getAssetFilePath(assetPath: string): string {
  const fontName = FONT_NAMES.find((name) => getFontAssetPath(name) === assetPath);
  return fontName
    ? require.resolve(FONT_MODULE_PATHS[fontName])
    : path.join(PROJECT_DIRECTORY, 'assets', assetPath);
}

/** The `ReadAssetBytes` implementation for scripts and tests. */
export async function readAssetFile(assetPath: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(getAssetFilePath(assetPath)));
}

export async function writeAssetFile(assetPath: string, bytes: Uint8Array): Promise<void> {
  const filePath = getAssetFilePath(assetPath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}
