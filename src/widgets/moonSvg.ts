import type { WidgetMoon } from '@/core/widgets/widgetSchema';
import type { WidgetColors } from '@/theme/widgetStyle';

const RADIUS = 50;

/** Returns an SVG document of the Moon. Its lit part runs down the limb and back up the terminator. */
export function createMoonSvg({ litSide, terminatorWidth }: WidgetMoon, colors: WidgetColors): string {
  const limbSweepFlag = litSide === 'right' ? 1 : 0;
  const terminatorSweepFlag = terminatorWidth > 0 ? limbSweepFlag : 1 - limbSweepFlag;
  const terminatorRadius = (RADIUS * Math.abs(terminatorWidth)).toFixed(1);
  const litPath = [
    `M 0 ${-RADIUS}`,
    `A ${RADIUS} ${RADIUS} 0 0 ${limbSweepFlag} 0 ${RADIUS}`,
    `A ${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweepFlag} 0 ${-RADIUS}`,
  ].join(' ');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}">`,
    `<circle r="${RADIUS}" fill="${colors.moonUnlit}"/>`,
    `<path d="${litPath}" fill="${colors.moonLit}"/>`,
    '</svg>',
  ].join('');
}
