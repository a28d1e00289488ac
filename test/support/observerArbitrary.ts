import fc from 'fast-check';

import { generateUniform } from './arbitraries';

export const observerArbitrary = fc.record({
  latitudeDeg: generateUniform(-90, 90),
  longitudeDeg: generateUniform(-180, 180),
});
