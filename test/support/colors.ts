import { type ColorValue, processColor } from 'react-native';

export interface Color {
  /** Red, green and blue in [0, 255]. */
  readonly channels: readonly number[];
  readonly alpha: number;
}

export function parseColor(color: ColorValue): Color {
  const argb = processColor(color) as number;
  return { channels: [16, 8, 0].map((shift) => (argb >>> shift) & 255), alpha: (argb >>> 24) / 255 };
}

/** Returns the opaque colour of `layers`, listed from back to front, over black. */
function compositeLayers(layers: readonly string[]): number[] {
  return layers
    .map(parseColor)
    .reduce<number[]>(
      (below, { channels, alpha }) => below.map((value, index) => value + (channels[index] - value) * alpha),
      [0, 0, 0],
    );
}

function computeRelativeLuminance(channels: readonly number[]): number {
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of `textColor` on `backgroundLayers`, which are listed from back to front. */
export function computeContrastRatio(textColor: string, backgroundLayers: readonly string[]): number {
  const luminances = [backgroundLayers, [...backgroundLayers, textColor]]
    .map(compositeLayers)
    .map(computeRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
