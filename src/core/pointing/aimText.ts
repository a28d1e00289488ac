import { CIVIL_DUSK_ALTITUDE_DEG } from '@/core/astronomy/nights';
import { OPTICAL_AID_TEXTS } from '@/core/astronomy/visibilityText';
import { describeSkyObject } from '@/core/catalog/description';
import { findPartlyUpPosition, getObjectPosition, type ObservedSky } from '@/core/catalog/observation';
import { describeNextRise } from '@/core/catalog/observationText';
import type { SkyObjectRef } from '@/core/catalog/skyObject';

import type { AimGuidance } from './aimGuidance';
import { isNearSun } from './sunProximity';

interface AimNotice {
  readonly text: string;
  readonly isWarning: boolean;
}

const SUN_WARNING = 'Close to the Sun. Never look at the Sun, and don’t use binoculars.';

/** Returns "Turn left for the Moon" or "On target". `targetPhrase` comes from `getObjectPhrase`. */
export function formatAimInstruction({ direction, instruction }: AimGuidance, targetPhrase: string): string {
  return direction === 'onTarget' ? instruction : `${instruction} for ${targetPhrase}`;
}

/** Returns "58° to go" or "You found the Moon". */
export function formatAimProgress({ direction, separationDeg }: AimGuidance, targetPhrase: string): string {
  return direction === 'onTarget' ? `You found ${targetPhrase}` : `${Math.round(separationDeg)}° to go`;
}

/** Returns what the user should know before looking for `target`, most important first. */
export function listAimNotices(sky: ObservedSky, target: SkyObjectRef): AimNotice[] {
  const { sun } = sky.state.bodies;
  // Civil twilight counts, because the Sun can rise while the user searches.
  const isSunHazard =
    sun.altitudeDeg > CIVIL_DUSK_ALTITUDE_DEG && isNearSun(getObjectPosition(sky, target), sun);
  const nextRise = describeNextRise(sky, target);
  const horizonText = findPartlyUpPosition(sky, target) ? 'Partly below the horizon' : 'Below the horizon';
  const advice = nextRise
    ? `${horizonText} · ${nextRise}`
    : OPTICAL_AID_TEXTS[describeSkyObject(sky.catalog, target).opticalAid];

  const notices: AimNotice[] = isSunHazard ? [{ text: SUN_WARNING, isWarning: true }] : [];
  if (advice && (nextRise || !isSunHazard)) notices.push({ text: advice, isWarning: false });
  return notices;
}
