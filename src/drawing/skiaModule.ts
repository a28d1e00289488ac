import type * as SkiaExports from '@shopify/react-native-skia';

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
