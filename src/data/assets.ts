/** Reads a bundled file. `assetPath` is relative to `assets/`, such as `data/stars.bin`. */
export type ReadAssetBytes = (assetPath: string) => Promise<Uint8Array>;

/** The bundled typefaces. Each name is the React Native `fontFamily`, and `fonts/<name>.ttf` is its asset path. */
export const FONT_NAMES = [
  'Cinzel_500Medium',
  'Inter_400Regular',
  'Inter_600SemiBold',
  'PlayfairDisplay_600SemiBold',
] as const;

export type FontName = (typeof FONT_NAMES)[number];

export function getFontAssetPath(fontName: FontName): string {
  return `fonts/${fontName}.ttf`;
}
