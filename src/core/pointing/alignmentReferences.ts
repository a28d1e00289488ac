import { BODY_IDS } from '@/core/astronomy/bodies';
import { getObjectPosition, type ObservedSky } from '@/core/catalog/observation';

import { type AlignmentCandidate, selectAlignmentReferences } from './compassAlignment';

/** Includes every star that `selectAlignmentReferences` accepts. */
const BRIGHT_STAR_COUNT = 30;

/** Returns the objects of `sky` that the user can align the compass on, brightest first. Never the Sun. */
export function listAlignmentReferences(sky: ObservedSky): AlignmentCandidate[] {
  const { bodies } = sky.state;
  const { hipIds, magnitudes } = sky.catalog.stars;
  const candidates = [
    ...BODY_IDS.map((id) => ({ object: { kind: 'body', id } as const, magnitude: bodies[id].magnitude })),
    ...Array.from(hipIds.subarray(0, BRIGHT_STAR_COUNT), (id, starIndex) => ({
      object: { kind: 'star', id } as const,
      magnitude: magnitudes[starIndex],
    })),
  ].map((candidate) => ({ ...candidate, position: getObjectPosition(sky, candidate.object) }));
  return selectAlignmentReferences(candidates, bodies.sun);
}
