import { computeViewRadiusRad } from '@/core/sky/projection';

import { fillViewport, type LayerContext } from './layerContext';
import { MAX_RIDGE_ALTITUDE_RAD } from '../shaders/ground';

export function drawGround(context: LayerContext): void {
  const { scene, style, atmosphere, resources } = context;
  const viewAltitudeRad = Math.asin(-scene.projection.enuToCamera[2].z);
  if (viewAltitudeRad - computeViewRadiusRad(scene.projection) > MAX_RIDGE_ALTITUDE_RAD) return;

  const { color, horizonLine, haze, opacity, hasRidges } = style.ground;
  fillViewport(context, resources.programs.ground, {
    groundColor: resources.paints.getColor(color),
    hazeColor: atmosphere.horizon,
    lineColor: resources.paints.getColor(horizonLine),
    haze,
    opacity,
    relief: hasRidges ? 1 : 0,
  });
}
