/** A circle around the origin that is opaque out to `coreFraction` of its radius and then decays to nothing. */
export const RADIAL_FADE_SKSL = `
uniform float4 color;
uniform float opacity;
uniform float radius;
uniform float coreFraction;
uniform float decayRate;

half4 main(float2 point) {
  float fraction = max(length(point) / radius, coreFraction);
  float profile = (1.0 - smoothstep(coreFraction, 1.0, fraction)) * exp(decayRate * (coreFraction - fraction));
  return half4(float4(color.rgb, 1.0) * color.a * opacity * profile);
}
`;
