import type { FixedObjectRef } from '@/core/catalog/skyObject';

export interface TourStep {
  readonly target: FixedObjectRef;
  /** The star that the hop to `target` starts from. Null if the step has no line to follow. */
  readonly origin: FixedObjectRef | null;
  /** Valid in any orientation of the sky. A fist at arm's length spans 10°. */
  readonly instruction: string;
}

export interface Tour {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly steps: readonly TourStep[];
}
