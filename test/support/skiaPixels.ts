import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export interface DecodedPixels {
  readonly width: number;
  readonly height: number;
  /** Unpremultiplied RGBA, row by row. */
  readonly bytes: Uint8Array;
}

export function decodeDataUri(dataUri: string): DecodedPixels {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(dataUri.split(',')[1]))!;
  const size = { width: image.width(), height: image.height() };
  const bytes = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return { ...size, bytes: bytes as Uint8Array };
}

export function getPixel({ width, bytes }: DecodedPixels, x: number, y: number) {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  const [red, green, blue, alpha] = bytes.subarray(offset, offset + 4);
  return { red, green, blue, alpha };
}

/** Returns the largest value of each colour channel. */
export function computeChannelMaxima({ bytes }: DecodedPixels) {
  const maxima = [0, 0, 0, 0];
  for (let index = 0; index < bytes.length; index++) {
    maxima[index % 4] = Math.max(maxima[index % 4], bytes[index]);
  }
  return { red: maxima[0], green: maxima[1], blue: maxima[2] };
}
