import { convertEnuToHorizontal, convertHorizontalToEnu } from '@/core/astronomy/coordinates';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { computeSeparationDeg } from '@/core/math/vector3';
import { getViewDirectionEnu } from '@/core/sky/camera';

import { type AimMarkers, type AimScene, computeAimMarkers, computeTurnWeight } from './aimMarkers';
import { computeViewOffset, type ViewOffset } from './levelView';

const ON_TARGET_ENTER_DEG = 5;
const ON_TARGET_EXIT_DEG = 7;
const TURN_AROUND_AZIMUTH_DEG = 135;
/** The factor by which the previous instruction is favoured, so that the text does not alternate. */
const DIRECTION_HYSTERESIS_RATIO = 1.25;

export type AimDirection = 'onTarget' | 'left' | 'right' | 'up' | 'down' | 'behind';

const TURN_INSTRUCTIONS: Record<AimDirection, string> = {
  onTarget: 'On target',
  left: 'Turn left',
  right: 'Turn right',
  up: 'Look higher',
  down: 'Look lower',
  behind: 'Turn around',
};

/** The sky follows the pointer, so each drag is opposite to the direction of the target. */
const DRAG_INSTRUCTIONS: Record<AimDirection, string> = {
  ...TURN_INSTRUCTIONS,
  left: 'Drag the sky right',
  right: 'Drag the sky left',
  up: 'Drag the sky down',
  down: 'Drag the sky up',
};

interface AimQuery extends AimScene {
  readonly isFrozen: boolean;
}

/** The offsets run from the view direction to the target. */
export interface AimGuidance extends AimMarkers, ViewOffset {
  readonly separationDeg: number;
  /** Becomes `onTarget` at a separation of 5° and stays so up to 7°. Never `behind` for a frozen view. */
  readonly direction: AimDirection;
  /** The text for the user. */
  readonly instruction: string;
}

function selectDirection(
  { altitudeOffsetDeg, azimuthOffsetDeg }: ViewOffset,
  { camera, target, isFrozen }: AimQuery,
  previousDirection: AimDirection | null,
): AimDirection {
  const wasVertical = previousDirection === 'up' || previousDirection === 'down';
  const verticalWeight = wasVertical ? DIRECTION_HYSTERESIS_RATIO : 1 / DIRECTION_HYSTERESIS_RATIO;
  const horizontalArcDeg = Math.abs(azimuthOffsetDeg) * Math.cos(target.altitudeDeg * RADIANS_PER_DEGREE);
  // While the arrow points along the horizon, the instruction must not say to look higher or lower.
  const turnWeight = computeTurnWeight(getViewDirectionEnu(camera.orientation), target);
  const verticalArcDeg = Math.abs(altitudeOffsetDeg) * (1 - turnWeight);
  if (verticalArcDeg * verticalWeight > horizontalArcDeg) {
    return altitudeOffsetDeg > 0 ? 'up' : 'down';
  }

  const behindWeight = previousDirection === 'behind' ? DIRECTION_HYSTERESIS_RATIO : 1;
  if (!isFrozen && Math.abs(azimuthOffsetDeg) * behindWeight > TURN_AROUND_AZIMUTH_DEG) return 'behind';
  return azimuthOffsetDeg >= 0 ? 'right' : 'left';
}

/** Returns one frame's guidance. `previousDirection` is that of the last frame, or null for a new target. */
export function computeAimGuidance(query: AimQuery, previousDirection: AimDirection | null): AimGuidance {
  const viewDirection = getViewDirectionEnu(query.camera.orientation);
  const separationDeg = computeSeparationDeg(viewDirection, convertHorizontalToEnu(query.target));
  const offset = computeViewOffset(convertEnuToHorizontal(viewDirection), query.target);

  const onTargetLimitDeg = previousDirection === 'onTarget' ? ON_TARGET_EXIT_DEG : ON_TARGET_ENTER_DEG;
  const direction =
    separationDeg <= onTargetLimitDeg ? 'onTarget' : selectDirection(offset, query, previousDirection);
  const instruction = (query.isFrozen ? DRAG_INSTRUCTIONS : TURN_INSTRUCTIONS)[direction];
  return { ...computeAimMarkers(query), ...offset, separationDeg, direction, instruction };
}
