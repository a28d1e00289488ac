import type { Rectangle } from '@/core/labels/geometry';
import type { AimScene } from '@/core/pointing/aimMarkers';
import type { ScreenPoint, Viewport } from '@/core/sky/projection';

export type ControlAreaName = 'notch' | 'status' | 'toolbar' | 'bottom' | 'sheet';

/** The parts of the map that controls cover. A control that is not shown has none. */
export type ControlAreas = Partial<Record<ControlAreaName, Rectangle>>;

export const ARROW_DIAMETER = 56;

/** From the arrow's centre to the nearest control or screen edge. */
const ARROW_CLEARANCE = ARROW_DIAMETER / 2 + 14;

export function listControlAreas(areas: ControlAreas): Rectangle[] {
  return Object.values(areas).filter((area) => area !== undefined);
}

export function getBottomEdge(area: Rectangle | undefined): number {
  return area ? area.y + area.height : 0;
}

/** Returns the limits that keep the Aim arrow clear of the controls. */
export function computeArrowLimits(
  { status, toolbar, bottom, sheet }: ControlAreas,
  { width, height }: Viewport,
): Pick<AimScene, 'arrowBounds' | 'excludedCorner'> {
  const top = getBottomEdge(status) + ARROW_CLEARANCE;
  const lowerControlsY = Math.min(bottom?.y ?? height, sheet?.y ?? height);
  return {
    arrowBounds: {
      left: ARROW_CLEARANCE,
      right: width - ARROW_CLEARANCE,
      top,
      bottom: Math.max(top, lowerControlsY - ARROW_CLEARANCE),
    },
    excludedCorner: toolbar && {
      x: toolbar.x - ARROW_CLEARANCE,
      y: getBottomEdge(toolbar) + ARROW_CLEARANCE,
    },
  };
}

export function getArrowArea({ x, y }: ScreenPoint): Rectangle {
  return {
    x: x - ARROW_DIAMETER / 2,
    y: y - ARROW_DIAMETER / 2,
    width: ARROW_DIAMETER,
    height: ARROW_DIAMETER,
  };
}
