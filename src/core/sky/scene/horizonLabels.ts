import { convertHorizontalToEnu } from '@/core/astronomy/coordinates';
import { LABEL_SIDES } from '@/core/labels/labelLayout';
import { computeDotProduct, type Vector3 } from '@/core/math/vector3';

import { computeViewRadiusRad, isInsideViewport, projectEnuToScreen } from '../projection';
import type { FrameContext } from './frameContext';
import type { LabelCollector } from './labelCollector';
import type { LabelRole } from './types';

interface HorizonMark {
  readonly key: string;
  readonly text: string;
  readonly role: LabelRole;
  readonly directionEnu: Vector3;
}

const COMPASS_PLACEMENT = { offset: 9, sides: [LABEL_SIDES.below, LABEL_SIDES.above] };
const DEGREE_MARK_PLACEMENT = { offset: 3, sides: [LABEL_SIDES.belowRight, LABEL_SIDES.belowLeft] };

function createMark(text: string, role: LabelRole, altitudeDeg: number, azimuthDeg: number): HorizonMark {
  const directionEnu = convertHorizontalToEnu({ altitudeDeg, azimuthDeg });
  return { key: `${role}:${altitudeDeg}:${azimuthDeg}`, text, role, directionEnu };
}

const COMPASS_MARKS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'].map((text, index) =>
  createMark(text, index % 2 === 0 ? 'cardinal' : 'intercardinal', 0, index * 45),
);

/** Azimuths along the horizon between the compass points, and altitudes along every second grid meridian. */
const DEGREE_MARKS = Array.from({ length: 24 }, (_, index) => index * 15).flatMap((azimuthDeg) => {
  const altitudesDeg = [
    ...(azimuthDeg % 30 === 0 ? [15, 30, 45] : []),
    ...(azimuthDeg % 90 === 0 ? [60, 75] : []),
  ];
  const marks = altitudesDeg.map((altitudeDeg) =>
    createMark(`+${altitudeDeg}°`, 'degreeMark', altitudeDeg, azimuthDeg),
  );
  return azimuthDeg % 45 === 0
    ? marks
    : [createMark(`${azimuthDeg}°`, 'degreeMark', 0, azimuthDeg), ...marks];
});

function addMarks(
  { projection }: FrameContext,
  collector: LabelCollector,
  marks: readonly HorizonMark[],
): void {
  const back = projection.enuToCamera[2];
  const maxDepth = -Math.cos(computeViewRadiusRad(projection));
  for (const mark of marks) {
    if (computeDotProduct(back, mark.directionEnu) > maxDepth) continue;
    const anchor = projectEnuToScreen(projection, mark.directionEnu);
    if (!isInsideViewport(anchor, projection.viewport)) continue;
    const { key, text, role } = mark;
    const { offset, sides } = role === 'degreeMark' ? DEGREE_MARK_PLACEMENT : COMPASS_PLACEMENT;
    collector.addLabel({ key, text, role, object: null, anchor, offset, sides });
  }
}

export function addCompassLabels(context: FrameContext, collector: LabelCollector): void {
  addMarks(context, collector, COMPASS_MARKS);
}

export function addDegreeLabels(context: FrameContext, collector: LabelCollector): void {
  addMarks(context, collector, DEGREE_MARKS);
}
