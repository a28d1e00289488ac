import { VIEW_SKSL } from './common';

/** Lines of altitude and azimuth every 15°, and fainter ones every 5° when zoomed in. */
export const GRID_SKSL = `
${VIEW_SKSL}
uniform float4 gridColor;

// The components of each float2 are altitude and azimuth.
float computeGridCoverage(float2 anglesDeg, float2 pointsPerDegree, float stepDeg, float minSpacing) {
  float2 distances = (anglesDeg - stepDeg * floor(anglesDeg / stepDeg + 0.5)) * pointsPerDegree;
  // Lines fade where they converge, toward the zenith or in a wide view.
  float2 visibility = smoothstep(0.25 * minSpacing, minSpacing, stepDeg * pointsPerDegree);
  return max(visibility.x * computeLineCoverage(distances.x), visibility.y * computeLineCoverage(distances.y));
}

half4 main(float2 point) {
  float3 cameraDirection = unprojectToCamera(point);
  float3 direction = cameraToEnu * cameraDirection;
  float cosAltitude = length(direction.xy);
  float2 anglesDeg = degrees(float2(atan(direction.z, cosAltitude), atan(direction.x, direction.y)));
  float2 pointsPerDegree = radians(computePointsPerRadian(cameraDirection)) * float2(1.0, cosAltitude);

  float minorOpacity = 0.5 * smoothstep(1400.0, 2200.0, projectionScale);
  float coverage = max(
    computeGridCoverage(anglesDeg, pointsPerDegree, 15.0, 20.0),
    minorOpacity * computeGridCoverage(anglesDeg, pointsPerDegree, 5.0, 70.0));
  return half4(float4(gridColor.rgb, 1.0) * gridColor.a * coverage);
}
`;
