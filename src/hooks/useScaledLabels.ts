import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clampValue } from '@/core/math/scalars';
import type { SkyResources } from '@/drawing/sky/resources';
import { MAX_FONT_SCALE } from '@/theme/typography';

/** Returns `resources` with label fonts that grow with the system's text size. They never shrink. */
export function useScaledLabels(resources: SkyResources): SkyResources {
  const fontScale = clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return useMemo(
    () => ({ ...resources, textCache: resources.getTextCache(fontScale) }),
    [fontScale, resources],
  );
}
