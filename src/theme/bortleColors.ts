/** One colour for each class from 1 to 9, in the order of light-pollution maps. */
const BORTLE_COLORS = [
  '#3A4273',
  '#3752A3',
  '#2F7CBF',
  '#2FA383',
  '#C9CB4E',
  '#D39A3E',
  '#D0693F',
  '#C9505F',
  '#DAD6DC',
];

const NIGHT_BORTLE_COLORS = [
  '#380000',
  '#420000',
  '#4C0000',
  '#580000',
  '#660000',
  '#760000',
  '#880000',
  '#9C0000',
  '#B40000',
];

export function getBortleColors(isNightMode: boolean): readonly string[] {
  return isNightMode ? NIGHT_BORTLE_COLORS : BORTLE_COLORS;
}
