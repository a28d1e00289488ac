import type { Tour } from './tour';
import { EQUATORIAL_TOURS } from './tourContent/equatorialTours';
import { NORTHERN_TOURS } from './tourContent/northernTours';
import { SOUTHERN_TOURS } from './tourContent/southernTours';

export const TOURS: readonly Tour[] = [...NORTHERN_TOURS, ...SOUTHERN_TOURS, ...EQUATORIAL_TOURS];
