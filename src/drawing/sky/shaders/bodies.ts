import { BODY_GLOW_RADII } from '@/core/sky/scene/bodies';
import { SATURN_RING_RADII } from '@/core/sky/scene/symbols';

/** Disc coordinates are in radii from the centre, in screen axes. Colours are premultiplied. */
const DISC_SKSL = `
uniform float2 center;
uniform float radius;
uniform float pixelRatio;
uniform float2 north;
uniform float3 light;
uniform float4 surfaceColor;
uniform float4 detailColor;
uniform float4 glowColor;
uniform float glowStrength;

float computeCoverage(float insideDistance) {
  return saturate(insideDistance * radius * pixelRatio + 0.5);
}

float3 computeNormal(float2 disc) {
  return float3(disc, sqrt(max(1.0 - dot(disc, disc), 0.0001)));
}

// Returns coordinates with y toward the body's north and x to the right of it.
float2 alignToNorth(float2 disc) {
  return float2(dot(disc, float2(-north.y, north.x)), dot(disc, north));
}

float4 computeGlow(float centerDistance) {
  float limbDistance = max(centerDistance - 1.0, 0.0);
  float falloff = 0.55 * exp(-2.6 * limbDistance) + 0.45 * exp(-0.7 * limbDistance);
  float window = 1.0 - smoothstep(1.0, float(${BODY_GLOW_RADII}), centerDistance);
  return float4(glowColor.rgb, 1.0) * glowColor.a * glowStrength * falloff * window;
}

float4 computeLitSideGlow(float2 disc, float centerDistance) {
  return computeGlow(centerDistance) * (1.0 + 0.6 * dot(disc, light.xy) / max(centerDistance, 1.0));
}

float4 blendOver(float4 top, float4 bottom) {
  return top + bottom * (1.0 - top.a);
}
`;

/** A limb-darkened disc whose glow turns into the corona as `eclipseDarkness` reaches 1. */
export const SUN_SKSL = `
${DISC_SKSL}
uniform float eclipseDarkness;

half4 main(float2 point) {
  float2 disc = (point - center) / radius;
  float centerDistance = length(disc);
  float3 color = mix(detailColor.rgb, surfaceColor.rgb, computeNormal(disc).z);

  float2 aligned = alignToNorth(disc);
  float angle = atan(aligned.y, aligned.x + 0.0001);
  float reach = 0.5 + 0.14 * cos(2.0 * angle) + 0.06 * sin(5.0 * angle + 1.0) + 0.025 * sin(17.0 * angle);
  float corona = exp(-max(centerDistance - 1.0, 0.0) / reach) * (1.0 - smoothstep(2.0, 4.5, centerDistance));
  float4 glow = mix(computeGlow(centerDistance), surfaceColor * corona, eclipseDarkness);
  return half4(blendOver(float4(color, 1.0) * computeCoverage(1.0 - centerDistance), glow));
}
`;

/** The textured near side with its phase, earthshine and the Earth's shadow. */
export const MOON_SKSL = `
${DISC_SKSL}
uniform shader moonTexture;
uniform float2 textureSize;
uniform float4 skyColor;
uniform float earthshine;
uniform float2 shadowCenter;
uniform float2 shadowRadii;

float3 computeShadowTransmission(float2 disc) {
  float axisDistance = distance(disc, shadowCenter);
  float penumbra = mix(0.7, 1.0, smoothstep(shadowRadii.x, shadowRadii.y, axisDistance));
  float3 umbra = detailColor.rgb * mix(0.5, 1.0, smoothstep(0.2 * shadowRadii.x, shadowRadii.x, axisDistance));
  return mix(umbra, float3(penumbra), smoothstep(-0.16, 0.2, axisDistance - shadowRadii.x));
}

half4 main(float2 point) {
  float2 disc = (point - center) / radius;
  float centerDistance = length(disc);
  float4 glow = computeLitSideGlow(disc, centerDistance);
  float coverage = computeCoverage(1.0 - centerDistance);
  if (coverage == 0.0) return half4(glow);

  float3 normal = computeNormal(disc);
  float2 aligned = alignToNorth(disc);
  float2 angles = float2(atan(aligned.x, normal.z), -asin(clamp(aligned.y, -1.0, 1.0)));
  float albedo = saturate(0.2 + 1.42 * moonTexture.eval((0.5 + angles / 3.14159265) * textureSize).r);

  // Lunar soil scatters light back, so the disc is evenly bright until close to the terminator.
  float incidence = dot(normal, light);
  float sunlight = smoothstep(-0.04, 0.1, incidence / (normal.z + 0.35)) * (0.94 + 0.06 * saturate(incidence));
  float3 litColor = albedo * surfaceColor.rgb * computeShadowTransmission(disc);
  float3 unlitColor = skyColor.rgb + earthshine * albedo * albedo * glowColor.rgb;
  return half4(blendOver(float4(saturate(mix(unlitColor, litColor, sunlight)), 1.0) * coverage, glow));
}
`;

/** A shaded sphere with bands, or patches as `mottling` reaches 1, and with rings if `ringOpacity` is above 0. */
export const PLANET_SKSL = `
${DISC_SKSL}
uniform float bandFrequency;
uniform float mottling;
uniform float ringOpacity;

const float RING_FLATTENING = 0.36;

float computeMarkings(float2 aligned, float height) {
  float latitude = aligned.y + 0.12 * (height - 0.8) + 0.008 * sin(11.0 * aligned.x);
  float bands = smoothstep(-0.4, 1.0, -cos(latitude * bandFrequency)) * exp(-2.2 * latitude * latitude);
  bands += 0.1 * sin(latitude * bandFrequency * 2.7) + 0.45 * latitude * latitude;
  float2 wave = aligned * bandFrequency / (1.0 + height);
  float patches = sin(wave.x * 0.8 + 1.4 * sin(wave.y * 0.9 + 1.0)) * sin(wave.y + 1.2 * sin(wave.x * 1.3));
  return saturate(mix(bands, 0.3 + 0.6 * patches, mottling));
}

float4 computeRings(float2 aligned) {
  float2 plane = float2(aligned.x, aligned.y / RING_FLATTENING);
  float ringRadius = max(length(plane), 0.001);
  float gradient = max(length(float2(plane.x, plane.y / RING_FLATTENING)) / ringRadius, 1.0);
  float coverage = computeCoverage(min(ringRadius - 1.32, ${SATURN_RING_RADII} - ringRadius) / gradient);
  float cassiniDivision = 1.0 - smoothstep(0.02, 0.09, abs(ringRadius - 1.85));
  float3 color = mix(surfaceColor.rgb, detailColor.rgb, smoothstep(1.6, 2.0, ringRadius));
  return float4(color, 1.0) * coverage * ringOpacity * (1.0 - 0.65 * cassiniDivision);
}

half4 main(float2 point) {
  float2 disc = (point - center) / radius;
  float centerDistance = length(disc);
  float2 aligned = alignToNorth(disc);
  float3 normal = computeNormal(disc);

  float3 albedo = mix(surfaceColor.rgb, detailColor.rgb, computeMarkings(aligned, normal.z));
  // Inside a glow, a deeply shaded side would look like a hole.
  float3 ambient = mix(0.36, 0.72, glowStrength) * detailColor.rgb;
  float incidence = dot(normal, light);
  // From a gibbous phase on, the shading becomes a terminator and the glow shows through the unlit side.
  float sharpness = 1.0 - smoothstep(0.4, 0.78, light.z);
  float sunlight = mix(smoothstep(-0.3, 0.95, incidence), smoothstep(-0.2, 0.15, incidence), sharpness);
  float4 globe = float4(albedo * mix(ambient, float3(1.0), sunlight), 1.0);
  globe *= computeCoverage(1.0 - centerDistance) * (1.0 - 0.85 * sharpness * (1.0 - sunlight));

  float4 rings = computeRings(aligned);
  globe.rgb *= 1.0 - 0.55 * step(aligned.y, 0.0) * computeRings(aligned - float2(0.0, 0.12)).a;
  float4 planet = aligned.y < 0.0 ? blendOver(rings, globe) : blendOver(globe, rings);
  return half4(blendOver(planet, computeLitSideGlow(disc, centerDistance)));
}
`;
