import type { UnreadableCause } from '@/core/photos/photoReadError';
import type { PhotoSize } from '@/core/photos/photoSize';
import type { CoverageGrid } from '@/core/solver/coverage';
import type { PhotoCamera } from '@/core/solver/photoCamera';
import type { SolveFailureCause } from '@/core/solver/solveResult';

import type { ForegroundMask } from './foreground';

/** When a photo was taken, according to its own metadata. */
export interface CaptureTime {
  /** The camera's wall-clock reading, as if it were UTC. */
  readonly localTimeMs: number;
  /** Null if the photo does not state it. */
  readonly utcOffsetMs: number | null;
}

/** What is known about a photo before it is solved. */
export interface ChartPhoto {
  /** The size of the app's upright copy. */
  readonly size: PhotoSize;
  readonly captureTime: CaptureTime | null;
  readonly focalLength35mm: number | null;
}

/** Lines and labels are not stored: they follow from `camera`, `coverage` and `foreground`. */
export interface SolvedOutcome {
  readonly status: 'solved';
  /** Such as "Cygnus and Lyra". */
  readonly title: string;
  readonly matchedStarCount: number;
  readonly camera: PhotoCamera;
  readonly coverage: CoverageGrid;
  readonly foreground: ForegroundMask;
}

/** A `pending` chart is being solved, or its solve was interrupted. */
export type ChartOutcome =
  | { readonly status: 'pending' }
  | { readonly status: 'failed'; readonly cause: SolveFailureCause }
  | SolvedOutcome;

export interface Chart {
  readonly id: string;
  readonly createdAtMs: number;
  readonly photo: ChartPhoto;
  readonly outcome: ChartOutcome;
}

/** Why a pick produced no chart. `unavailable`: the picker could not fetch the photo. `notSaved`: a write failed. */
export type ImportFailureCause = UnreadableCause | 'unavailable' | 'notSaved';
