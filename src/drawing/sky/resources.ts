import type { SkPaint, SkRect, SkShader, TileMode } from '@shopify/react-native-skia';

import type { StarShape } from '@/core/sky/appearance';
import type { ReadAssetBytes } from '@/data/assets';
import type { SkyStyle } from '@/theme/skyStyleTypes';

import { createOffscreenRenderer, type OffscreenRenderer } from '../offscreenRenderer';
import { createPaints, type Paints } from '../paints';
import { loadSkiaData, requireSkiaObject, type SkiaModule } from '../skiaModule';
import type { SpriteTransform } from '../spriteTransforms';
import { type GetTextCache, loadTextCaches, type TextCache } from '../textCache';
import { BACKGROUND_SKSL } from './shaders/background';
import { MOON_SKSL, PLANET_SKSL, SUN_SKSL } from './shaders/bodies';
import { GRID_SKSL } from './shaders/grid';
import { GROUND_SKSL } from './shaders/ground';
import { compileShaderProgram, type ShaderProgram } from './shaders/shaderProgram';
import { createSpriteAtlas, type SpriteAtlas } from './spriteAtlas';

/** The sprites of one style and star shape. */
export interface StyleResources {
  readonly style: SkyStyle;
  readonly starShape: StarShape;
  readonly atlas: SpriteAtlas;
  /** The atlas cell of each star by `starIndex`, filled when the stars are first drawn. */
  readonly cellsByStarIndex: SkRect[];
}

/** The Skia objects that all sky drawings share. Load them once for the app's lifetime. */
export interface SkyResources {
  readonly skia: SkiaModule;
  readonly paints: Paints;
  readonly shaderPaint: SkPaint;
  readonly spritePaint: SkPaint;
  /** Shapes the labels. A live view replaces it with the cache for the system's text size. */
  readonly textCache: TextCache;
  readonly getTextCache: GetTextCache;
  readonly offscreenRenderer: OffscreenRenderer;
  readonly programs: Readonly<
    Record<'background' | 'grid' | 'ground' | 'sun' | 'moon' | 'planet', ShaderProgram>
  >;
  /** The width and height of each texture, in pixels. */
  readonly textureSizes: Readonly<Record<'milkyWay' | 'moon', readonly number[]>>;
  /** A pool that grows to the largest number of stars drawn in one frame. */
  readonly starTransforms: SpriteTransform[];
  /** Returns the paint that applies the style's colour matrix to the Sun, Moon and planets. */
  getBodyPaint(style: SkyStyle): SkPaint;
  /** New arguments dispose of the previous atlas. A picture that drew it keeps its own reference. */
  getStyleResources(style: SkyStyle, starShape: StarShape): StyleResources;
}

const MILKY_WAY_ASSET_PATH = 'textures/milkyWay.jpg';
const MOON_ASSET_PATH = 'textures/moon.jpg';

function createStyleResourceCache(skia: SkiaModule, paints: Paints): SkyResources['getStyleResources'] {
  let current: StyleResources | null = null;
  return (style, starShape) => {
    if (current?.style === style && current.starShape === starShape) return current;
    const atlas = createSpriteAtlas(skia, paints, style, starShape);
    current?.atlas.image.dispose();
    current = { style, starShape, atlas, cellsByStarIndex: [] };
    return current;
  };
}

function createBodyPaintCache({ Skia }: SkiaModule): SkyResources['getBodyPaint'] {
  const paintsByMatrix = new Map<SkyStyle['bodyColorMatrix'], SkPaint>();
  return ({ bodyColorMatrix }) => {
    const cachedPaint = paintsByMatrix.get(bodyColorMatrix);
    if (cachedPaint) return cachedPaint;
    const paint = Skia.Paint();
    if (bodyColorMatrix) paint.setColorFilter(Skia.ColorFilter.MakeMatrix([...bodyColorMatrix]));
    paintsByMatrix.set(bodyColorMatrix, paint);
    return paint;
  };
}

/** Loads the fonts and textures and compiles the shaders. */
export async function loadSkyResources(
  skia: SkiaModule,
  readAssetBytes: ReadAssetBytes,
): Promise<SkyResources> {
  const { Skia, FilterMode, MipmapMode } = skia;

  async function loadTexture(
    assetPath: string,
    tileModeX: TileMode,
  ): Promise<{ shader: SkShader; size: number[] }> {
    const data = await loadSkiaData(skia, readAssetBytes, assetPath);
    const image = requireSkiaObject(Skia.Image.MakeImageFromEncoded(data), `an image from ${assetPath}`);
    return {
      shader: image.makeShaderOptions(tileModeX, skia.TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
      size: [image.width(), image.height()],
    };
  }

  const [getTextCache, milkyWay, moon] = await Promise.all([
    loadTextCaches(skia, readAssetBytes),
    loadTexture(MILKY_WAY_ASSET_PATH, skia.TileMode.Repeat),
    loadTexture(MOON_ASSET_PATH, skia.TileMode.Clamp),
  ]);
  const paints = createPaints(skia);
  return {
    skia,
    paints,
    shaderPaint: Skia.Paint(),
    spritePaint: Skia.Paint(),
    textCache: getTextCache(1),
    getTextCache,
    offscreenRenderer: createOffscreenRenderer(skia),
    programs: {
      background: compileShaderProgram(skia, 'background', BACKGROUND_SKSL, [milkyWay.shader]),
      grid: compileShaderProgram(skia, 'grid', GRID_SKSL),
      ground: compileShaderProgram(skia, 'ground', GROUND_SKSL),
      sun: compileShaderProgram(skia, 'sun', SUN_SKSL),
      moon: compileShaderProgram(skia, 'moon', MOON_SKSL, [moon.shader]),
      planet: compileShaderProgram(skia, 'planet', PLANET_SKSL),
    },
    textureSizes: { milkyWay: milkyWay.size, moon: moon.size },
    starTransforms: [],
    getBodyPaint: createBodyPaintCache(skia),
    getStyleResources: createStyleResourceCache(skia, paints),
  };
}
