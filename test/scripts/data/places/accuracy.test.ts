import { measureGridAccuracy } from '@scripts/data/places/accuracy';

const HEADER = 'latitude_deg,longitude_deg,sqm_mag_arcsec2,reading_count';
const CLASS_4_GRID = { getBortleClass: () => 4 };

describe('measureGridAccuracy', () => {
  it('compares the grid with cells of classes 1, 4, 5 and 9', () => {
    const csvText = [HEADER, '0,0,21.7,3', '0,0,20.4,3', '0,0,20.39,3', '0,0,17,3'].join('\n');

    expect(measureGridAccuracy(CLASS_4_GRID, csvText)).toEqual({
      cellCount: 4,
      exactClassFraction: 0.25,
      withinOneClassFraction: 0.5,
      meanClassError: -0.75,
    });
  });

  it('throws if no cell has 3 readings', () => {
    expect(() => measureGridAccuracy(CLASS_4_GRID, `${HEADER}\n0,0,21,2`)).toThrow('reading_count >= 3');
  });
});
