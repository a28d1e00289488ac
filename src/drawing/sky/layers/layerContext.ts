import type { SkCanvas } from '@shopify/react-native-skia';

import type { Matrix3 } from '@/core/math/matrix3';
import type { SkyScene } from '@/core/sky/scene/types';
import type { SkyStyle } from '@/theme/skyStyleTypes';

import type { Atmosphere } from '../atmosphere';
import type { SkyResources, StyleResources } from '../resources';
import type { ShaderProgram, Uniforms } from '../shaders/shaderProgram';

/** What every layer of one frame receives. */
export interface LayerContext {
  readonly canvas: SkCanvas;
  readonly scene: SkyScene;
  readonly style: SkyStyle;
  readonly atmosphere: Atmosphere;
  readonly resources: SkyResources;
  readonly styleResources: StyleResources;
  readonly pixelRatio: number;
}

/** Returns the inverse of a rotation as an SkSL `float3x3`, whose columns are the rotation's rows. */
export function flattenInverseRotation([a, b, c]: Matrix3): number[] {
  return [a.x, a.y, a.z, b.x, b.y, b.z, c.x, c.y, c.z];
}

/** Fills the viewport with a program that includes `VIEW_SKSL`, whose uniforms are added to `uniforms`. */
export function fillViewport(
  { canvas, scene, resources }: LayerContext,
  program: ShaderProgram,
  uniforms: Uniforms,
): void {
  const { viewport, scale, enuToCamera } = scene.projection;
  const { width, height } = viewport;
  const allUniforms = {
    viewCenter: [width / 2, height / 2],
    projectionScale: scale,
    cameraToEnu: flattenInverseRotation(enuToCamera),
    ...uniforms,
  };
  program.fillRect(canvas, { x: 0, y: 0, width, height }, allUniforms, resources.shaderPaint);
}
