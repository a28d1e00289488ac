import { VIEW_SKSL } from './common';

/** No ridge is higher than this. */
export const MAX_RIDGE_ALTITUDE_RAD = 0.05;

/** Three translucent ridges and the true horizon line. The components of a `float3` are far, middle and near. */
export const GROUND_SKSL = `
${VIEW_SKSL}
uniform float4 groundColor;
uniform float4 hazeColor;
uniform float4 lineColor;
uniform float haze;
uniform float opacity;
uniform float relief;

// The frequencies are integers, so that each profile is continuous at an azimuth of 180 degrees.
float3 computeRidgeAltitudes(float azimuth) {
  float3 profile = 0.42 * sin(azimuth * float3(5.0, 4.0, 3.0) + float3(0.4, 2.9, 5.1));
  profile += 0.62 * (0.64 - abs(sin(azimuth * float3(7.0, 6.0, 4.0) + float3(1.3, 4.1, 0.6))));
  profile += 0.30 * (0.64 - abs(sin(azimuth * float3(17.0, 13.0, 11.0) + float3(3.7, 0.2, 2.2))));
  profile += 0.12 * (0.64 - abs(sin(azimuth * float3(41.0, 31.0, 23.0) + float3(0.9, 5.3, 3.8))));
  profile += 0.022 * sin(azimuth * float3(149.0, 113.0, 89.0));
  profile += 0.010 * sin(azimuth * float3(331.0, 269.0, 211.0));
  return float3(0.019, -0.004, -0.052) + float3(0.021, 0.022, 0.026) * profile;
}

half4 main(float2 point) {
  float3 cameraDirection = unprojectToCamera(point);
  float3 direction = cameraToEnu * cameraDirection;
  if (direction.z > ${MAX_RIDGE_ALTITUDE_RAD}) return half4(0.0);

  float pointsPerRadian = computePointsPerRadian(cameraDirection);
  float3 depths = relief * computeRidgeAltitudes(atan(direction.x, direction.y)) - direction.z;
  float3 coverage = saturate(depths * pointsPerRadian * 1.5 + 0.5);
  float nearHaze = 0.08 + 0.14 * exp(5.0 * direction.z);
  float ridgeHaze = mix(mix(1.0, 0.52, coverage.y), nearHaze, coverage.z);
  float4 ground = float4(mix(groundColor.rgb, hazeColor.rgb, haze * ridgeHaze), 1.0);
  ground *= opacity * max(coverage.x, coverage.y);

  float lineAlpha = lineColor.a * computeLineCoverage(direction.z * pointsPerRadian);
  return half4(mix(ground, float4(lineColor.rgb, 1.0), lineAlpha));
}
`;
