import type { SkFont, SkTextBlob, SkTypeface } from '@shopify/react-native-skia';

import { FONT_NAMES, type FontName, getFontAssetPath, type ReadAssetBytes } from '@/data/assets';
import type { LabelFont } from '@/theme/skyStyleTypes';

import { loadSkiaData, requireSkiaObject, type SkiaModule } from './skiaModule';
import { castToSkiaTransforms } from './spriteTransforms';

interface ShapedText {
  /** Its origin is the left end of the baseline. */
  readonly blob: SkTextBlob;
  readonly width: number;
  readonly height: number;
  /** The distance from the top of the text's bounds to its baseline. */
  readonly baseline: number;
}

/** Shapes each text once. Entries are never evicted, so pass only names from the catalog and theme fonts. */
export interface TextCache {
  /** `text` must not be empty. */
  getShapedText(text: string, labelFont: LabelFont): ShapedText;
}

/** Returns the shared cache whose fonts are `fontScale` times their size in the theme. */
export type GetTextCache = (fontScale: number) => TextCache;

interface FontEntry {
  readonly font: SkFont;
  readonly shapedTexts: Map<string, ShapedText>;
}

const LINE_HEIGHT_EM = 1.1;
const BASELINE_EM = 0.88;

/** `typefaces` has the order of `FONT_NAMES`. */
function createTextCache(
  { Skia, FontHinting }: SkiaModule,
  typefaces: readonly SkTypeface[],
  fontScale: number,
): TextCache {
  const fontEntries = new Map<LabelFont, FontEntry>();

  function createFontEntry(labelFont: LabelFont): FontEntry {
    const font = Skia.Font(typefaces[FONT_NAMES.indexOf(labelFont.fontName)], labelFont.size * fontScale);
    font.setHinting(FontHinting.None);
    font.setLinearMetrics(true);
    const entry = { font, shapedTexts: new Map() };
    fontEntries.set(labelFont, entry);
    return entry;
  }

  function shapeText(text: string, font: SkFont, labelFont: LabelFont): ShapedText {
    const size = labelFont.size * fontScale;
    const letterSpacing = labelFont.letterSpacing * fontScale;
    const displayText = labelFont.isUppercase ? text.toUpperCase() : text;
    const glyphIds = font.getGlyphIDs(displayText);
    // The native `getTextWidth` truncates each advance to an integer, so the advances are summed here.
    let penX = 0;
    const transforms = font.getGlyphWidths(glyphIds).map((advance) => {
      const transform = { scos: 1, ssin: 0, tx: penX, ty: 0 };
      penX += advance + letterSpacing;
      return transform;
    });
    const blob =
      letterSpacing === 0
        ? Skia.TextBlob.MakeFromText(displayText, font)
        : Skia.TextBlob.MakeFromRSXformGlyphs(glyphIds, castToSkiaTransforms(transforms), font);
    return { blob, width: penX - letterSpacing, height: size * LINE_HEIGHT_EM, baseline: size * BASELINE_EM };
  }

  return {
    getShapedText(text, labelFont) {
      const { font, shapedTexts } = fontEntries.get(labelFont) ?? createFontEntry(labelFont);
      const cachedText = shapedTexts.get(text);
      if (cachedText) return cachedText;
      const shapedText = shapeText(text, font, labelFont);
      shapedTexts.set(text, shapedText);
      return shapedText;
    },
  };
}

export async function loadTextCaches(
  skia: SkiaModule,
  readAssetBytes: ReadAssetBytes,
): Promise<GetTextCache> {
  async function loadTypeface(fontName: FontName): Promise<SkTypeface> {
    const data = await loadSkiaData(skia, readAssetBytes, getFontAssetPath(fontName));
    return requireSkiaObject(skia.Skia.Typeface.MakeFreeTypeFaceFromData(data), `typeface ${fontName}`);
  }

  const typefaces = await Promise.all(FONT_NAMES.map(loadTypeface));
  const cachesByFontScale = new Map<number, TextCache>();
  return (fontScale) => {
    const textCache = cachesByFontScale.get(fontScale) ?? createTextCache(skia, typefaces, fontScale);
    cachesByFontScale.set(fontScale, textCache);
    return textCache;
  };
}
