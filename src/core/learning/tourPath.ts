import type { StarHopPath } from '@/core/sky/scene/types';

import type { Tour, TourStep } from './tour';

function listLegs(steps: readonly TourStep[]): StarHopPath['legs'] {
  return steps.flatMap(({ origin, target }) => (origin ? { from: origin, to: target } : []));
}

/** Returns the hops up to the step at `stepIndex`. Past the last step, every hop is completed. */
export function createStarHopPath({ steps }: Tour, stepIndex: number): StarHopPath {
  return {
    legs: listLegs(steps.slice(0, stepIndex + 1)),
    currentLegIndex: listLegs(steps.slice(0, stepIndex)).length,
  };
}
