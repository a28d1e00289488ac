import type { SkRSXform } from '@shopify/react-native-skia';

/** A rotation and uniform scale, as scale · cosine and scale · sine, followed by a translation. */
export interface SpriteTransform {
  scos: number;
  ssin: number;
  tx: number;
  ty: number;
}

/**
 * Both Skia backends read plain objects as transforms, although the declared type is the host object.
 * A host object would cost one more native call per sprite and frame.
 */
export function castToSkiaTransforms(transforms: SpriteTransform[]): SkRSXform[] {
  return transforms as SkRSXform[];
}
