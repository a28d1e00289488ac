import type * as SkiaExports from '@shopify/react-native-skia';

import type { ReadAssetBytes } from '@/data/assets';

/**
 * The Skia API and its enums. The app passes `import * as skia from '@shopify/react-native-skia'`; scripts pass
 * the headless build, because the package's main entry imports React Native.
 */
export type SkiaModule = Pick<
  typeof SkiaExports,
  | 'Skia'
  | 'FilterMode'
  | 'FontHinting'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'PointMode'
  | 'StrokeJoin'
  | 'TileMode'
>;

/** Returns the result of a Skia factory, which signals failure with null. `description` names it in the error. */
export function requireSkiaObject<SkiaObject>(object: SkiaObject | null, description: string): SkiaObject {
  if (object === null) throw new Error(`Skia could not create ${description}`);
  return object;
}

export async function loadSkiaData(
  { Skia }: SkiaModule,
  readAssetBytes: ReadAssetBytes,
  assetPath: string,
): Promise<SkiaExports.SkData> {
  // The native `fromBytes` reads the whole underlying buffer, so it is given a copy that fills its own.
  return Skia.Data.fromBytes(new Uint8Array(await readAssetBytes(assetPath)));
}
