import { multiplyMatrices } from '@/core/math/matrix3';
import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';

import { fillViewport, flattenInverseRotation, type LayerContext } from './layerContext';

/** The Milky Way and the glow of cities appear while the Sun sinks through these altitudes. */
const NIGHTFALL_SUN_ALTITUDES_DEG = { start: -7, end: -17 };
const MILKY_WAY_OPACITY_IN_CITY = 0.56;
/** The panorama is dimmed over this range of the projection's scale, in which its pixels become visible. */
const MILKY_WAY_ZOOM_FADE = { startScale: 1500, endScale: 5000, opacity: 0.55 };

export function drawBackground(context: LayerContext): void {
  const { scene, style, atmosphere, resources } = context;
  const { getColor } = resources.paints;
  const { site, bodies, j2000ToEnu } = scene.state;
  const sun = bodies.sun.directionEnu;
  const darkness = computeSmoothStep(
    NIGHTFALL_SUN_ALTITUDES_DEG.start,
    NIGHTFALL_SUN_ALTITUDES_DEG.end,
    atmosphere.effectiveSunAltitudeDeg,
  );
  const pollution = computeSmoothStep(2, 9, site.bortle);
  const zoomFade = computeSmoothStep(
    MILKY_WAY_ZOOM_FADE.startScale,
    MILKY_WAY_ZOOM_FADE.endScale,
    scene.projection.scale,
  );
  const milkyWayVisibility =
    darkness *
    interpolateLinear(1, MILKY_WAY_OPACITY_IN_CITY, pollution) *
    interpolateLinear(1, MILKY_WAY_ZOOM_FADE.opacity, zoomFade);

  fillViewport(context, resources.programs.background, {
    textureSize: resources.textureSizes.milkyWay,
    cameraToJ2000: flattenInverseRotation(multiplyMatrices(scene.projection.enuToCamera, j2000ToEnu)),
    sunDirection: [sun.x, sun.y, sun.z],
    zenithColor: atmosphere.zenith,
    horizonColor: atmosphere.horizon,
    haloColor: atmosphere.halo,
    twilightColor: atmosphere.twilight,
    pollutionColor: getColor(style.lightPollution),
    pollutionLevel: pollution * darkness,
    milkyWayOuterColor: getColor(style.milkyWay.outerColor),
    milkyWayCoreColor: getColor(style.milkyWay.coreColor),
    milkyWaySaturation: style.milkyWay.saturation,
    milkyWayOpacity: style.milkyWay.opacity * milkyWayVisibility,
  });
}
