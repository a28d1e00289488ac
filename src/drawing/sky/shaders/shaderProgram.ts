import type { SkCanvas, SkPaint, SkRect, SkShader } from '@shopify/react-native-skia';

import { requireSkiaObject, type SkiaModule } from '../../skiaModule';

export type Uniforms = Readonly<Partial<Record<string, number | ArrayLike<number>>>>;

export interface ShaderProgram {
  /** Fills `bounds`. `uniforms` must have a value for every uniform of the program, and may have more. */
  fillRect(canvas: SkCanvas, bounds: SkRect, uniforms: Uniforms, paint: SkPaint): void;
}

export function compileShaderProgram(
  { Skia }: SkiaModule,
  name: string,
  source: string,
  textures: SkShader[] = [],
): ShaderProgram {
  const effect = requireSkiaObject(Skia.RuntimeEffect.Make(source), `the ${name} shader`);
  const uniformNames = Array.from({ length: effect.getUniformCount() }, (_, index) =>
    effect.getUniformName(index),
  );

  function flattenUniforms(uniforms: Uniforms): number[] {
    const values: number[] = [];
    for (const uniformName of uniformNames) {
      const value = uniforms[uniformName];
      if (value === undefined) throw new Error(`uniforms of the ${name} shader must include ${uniformName}`);
      if (typeof value === 'number') values.push(value);
      else for (let index = 0; index < value.length; index++) values.push(value[index]);
    }
    return values;
  }

  return {
    fillRect(canvas, bounds, uniforms, paint) {
      const shader = effect.makeShaderWithChildren(flattenUniforms(uniforms), textures);
      paint.setShader(shader);
      canvas.drawRect(bounds, paint);
      // The recording keeps its own reference. An undisposed shader counts as 1 MB toward garbage collection.
      shader.dispose();
    },
  };
}
