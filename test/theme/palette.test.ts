import { DEFAULT_PALETTE, NIGHT_PALETTE, type Tone } from '@/theme/palette';
import { computeContrastRatio, parseColor } from '@test/support/colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TONES: Tone[] = [
  'text',
  'secondary',
  'muted',
  'accent',
  'highlight',
  'success',
  'warning',
  'information',
  'danger',
];

describe('DEFAULT_PALETTE', () => {
  const { accentFill, accentTint, background, cardFill, glass, onAccent, raised, surface } = DEFAULT_PALETTE;

  it.each([
    ['a screen', [background]],
    ['a selected option in a card', [surface, cardFill, accentTint]],
    ['a dialog', [raised]],
    ['glass over a white photo', ['white', glass]],
  ])('has no text tone under 4.5:1 on %s', (_, backgroundLayers) => {
    const failingTones = TEXT_TONES.filter(
      (tone) => computeContrastRatio(DEFAULT_PALETTE[tone], backgroundLayers) < MIN_CONTRAST_RATIO,
    );

    expect(failingTones).toEqual([]);
  });

  it('reaches 4.5:1 on a primary button', () => {
    expect(computeContrastRatio(onAccent, [accentFill])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe('NIGHT_PALETTE', () => {
  it.each(Object.entries(NIGHT_PALETTE))('has no green or blue in %s', (_, color) => {
    expect(parseColor(color).channels.slice(1)).toEqual([0, 0]);
  });
});
