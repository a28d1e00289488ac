import { SKY_STYLE_IDS } from '@/core/sky/appearance';
import { getSkyStyle } from '@/theme/skyStyles';
import { computeContrastRatio } from '@test/support/colors';

function addOpacity({ color, opacity }: { color: string; opacity: number }): string {
  return (
    color +
    Math.round(255 * opacity)
      .toString(16)
      .padStart(2, '0')
  );
}

describe.each(SKY_STYLE_IDS)('the %s style', (styleId) => {
  const { atmosphere, ground, labelColors, labelOutline } = getSkyStyle({ styleId, isNightMode: false });
  const skyColors = atmosphere.flatMap(({ zenith, horizon }) => [zenith, horizon]);
  const outline = addOpacity(labelOutline);

  it('has labels with a contrast of 4.5 on every sky colour', () => {
    const ratios = Object.values(labelColors).flatMap((color) =>
      skyColors.map((skyColor) => computeContrastRatio(color, [skyColor, outline])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('has labels with a contrast of 4.5 below the horizon', () => {
    const ratios = skyColors.map((skyColor) =>
      computeContrastRatio(ground.labelColor, [skyColor, addOpacity(ground), outline]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
