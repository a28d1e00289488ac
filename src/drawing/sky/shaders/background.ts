import { VIEW_SKSL } from './common';

/** The rates at which the horizon's colour decays with the sine of the altitude, and the halo away from the Sun. */
export const HORIZON_FALLOFF = 4.2;
export const HALO_FALLOFF = 5.5;

/** The atmosphere and the Milky Way, with one texture sample per pixel. */
export const BACKGROUND_SKSL = `
${VIEW_SKSL}
uniform shader milkyWayTexture;
uniform float2 textureSize;
uniform float3x3 cameraToJ2000;
uniform float3 sunDirection;
uniform float4 zenithColor;
uniform float4 horizonColor;
uniform float4 haloColor;
uniform float4 twilightColor;
uniform float4 pollutionColor;
uniform float pollutionLevel;
uniform float4 milkyWayOuterColor;
uniform float4 milkyWayCoreColor;
uniform float milkyWaySaturation;
uniform float milkyWayOpacity;

float3 computeAtmosphere(float3 direction) {
  // Below the horizon the gradient is mirrored and compressed, so that no glow shows through the ground.
  float height = max(direction.z, -4.0 * direction.z);
  float3 color = mix(zenithColor.rgb, horizonColor.rgb, exp(-${HORIZON_FALLOFF} * height));
  color = mix(color, pollutionColor.rgb, pollutionColor.a * pollutionLevel * exp(-2.6 * height));

  float sunProximity = dot(direction, sunDirection) - 1.0;
  float groundShade = smoothstep(-0.15, 0.0, direction.z);
  color = mix(color, haloColor.rgb, haloColor.a * groundShade * exp(${HALO_FALLOFF} * sunProximity));

  // Red reaches higher than blue, which gives the sequence of gold, rose and violet.
  float3 band = exp(1.7 * sunProximity - height * float3(6.5, 8.5, 11.0));
  return mix(color, twilightColor.rgb, twilightColor.a * band);
}

float3 addMilkyWay(float3 color, float3 directionJ2000, float opacity) {
  float u = 0.25 - atan(directionJ2000.y, directionJ2000.x) / (2.0 * PI);
  float v = acos(clamp(directionJ2000.z, -1.0, 1.0)) / PI;
  // The texture stores the square root of the photograph.
  float3 encoded = milkyWayTexture.eval(float2(u, v) * textureSize).rgb;
  float3 photograph = encoded * encoded;
  float luminance = dot(photograph, float3(0.34, 0.44, 0.22));
  float signal = max(luminance - 0.006, 0.0);
  // The first term lifts the faint arms, and the second keeps the contrast of the core.
  float density = 0.36 * signal / (signal + 0.2) + 0.76 * signal;
  float3 tint = mix(milkyWayOuterColor.rgb, milkyWayCoreColor.rgb, smoothstep(0.05, 0.8, density));
  float3 chroma = (photograph - luminance) * milkyWaySaturation;
  // Removing the green excess turns the photograph's olive dust lanes to rose.
  chroma.g = min(chroma.g, 0.0) - 0.25 * max(chroma.r, 0.0);
  return color + ((tint - color) * density + chroma) * opacity;
}

half4 main(float2 point) {
  float3 cameraDirection = unprojectToCamera(point);
  float3 direction = cameraToEnu * cameraDirection;
  float3 color = computeAtmosphere(direction);
  if (milkyWayOpacity > 0.0) {
    float extinction = smoothstep(-0.03, 0.24, abs(direction.z));
    color = addMilkyWay(color, cameraToJ2000 * cameraDirection, milkyWayOpacity * extinction);
  }
  // Interleaved gradient noise hides banding. A channel that is 0 stays 0, as night mode requires.
  float noise = fract(52.9829189 * fract(dot(point, float2(0.20133, 0.01751)))) - 0.5;
  return half4(saturate(color + sign(color) * noise / 255.0), 1.0);
}
`;
