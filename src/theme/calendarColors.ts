/** The altitudes of the Sun, ascending, that the `twilight` colours belong to. */
export const TWILIGHT_ALTITUDES_DEG = [-18, -15, -8, -3, 0, 7, 20];

const CALENDAR_COLORS = {
  twilight: ['#02040C', '#14205A', '#3F3C8C', '#A05F72', '#E8964A', '#9DB4CC', '#5B9BDC'],
  moonlight: '#DCE3F2',
  /** The pictures of the locked days' placeholders. */
  placeholders: ['#4A4A9C', '#2F5F9E', '#7A5A7E'],
};

const NIGHT_CALENDAR_COLORS: typeof CALENDAR_COLORS = {
  twilight: ['#000000', '#200000', '#400000', '#580000', '#700000', '#780000', '#800000'],
  moonlight: '#D00000',
  placeholders: ['#280000', '#280000', '#280000'],
};

export function getCalendarColors(isNightMode: boolean): typeof CALENDAR_COLORS {
  return isNightMode ? NIGHT_CALENDAR_COLORS : CALENDAR_COLORS;
}
