/**
 * SkSL shared by the full-screen shaders: the inverse projection of `core/sky/projection.ts`.
 * Geometry uses `float` throughout, because `half` has about three significant digits on a mobile GPU.
 */
export const VIEW_SKSL = `
uniform float2 viewCenter;
uniform float projectionScale;
uniform float3x3 cameraToEnu;

const float PI = 3.14159265;

float3 unprojectToCamera(float2 point) {
  float2 plane = (point - viewCenter) / projectionScale;
  float factor = 2.0 / (1.0 + dot(plane, plane));
  return float3(plane.x * factor, -plane.y * factor, 1.0 - factor);
}

float computePointsPerRadian(float3 cameraDirection) {
  return projectionScale / (1.0 - cameraDirection.z);
}

// Returns the coverage of an antialiased line 0.9 points wide at a distance in points.
float computeLineCoverage(float distancePoints) {
  return 1.0 - smoothstep(0.1, 0.8, abs(distancePoints));
}
`;
