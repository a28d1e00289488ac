import { useCallback } from 'react';

import { AppText } from '@/components/AppText';
import { getObjectPhrase } from '@/core/catalog/description';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { formatAimInstruction, formatAimProgress } from '@/core/pointing/aimText';

import { useAimFeedback } from './useAimFeedback';
import type { FrameOutput } from '../map/frameLoop';
import { FrameText } from '../map/FrameText';
import { useFrameState, useSkyView } from '../map/skyViewContext';

interface Props {
  target: SkyObjectRef;
  /** Announced to screen readers before the first instruction. */
  introduction: string;
}

export function useIsOnTarget(): boolean {
  return useFrameState(({ guidance }) => guidance?.direction === 'onTarget');
}

/** The turn instruction and the remaining angle. It renders only when the instruction changes. */
export function AimReadout({ target, introduction }: Props) {
  const targetPhrase = getObjectPhrase(useSkyView().sky.catalog, target);
  const isOnTarget = useIsOnTarget();
  const instruction = useFrameState(({ guidance }) =>
    guidance ? formatAimInstruction(guidance, targetPhrase) : `Find ${targetPhrase}`,
  );
  const selectProgress = useCallback(
    ({ guidance }: FrameOutput) => (guidance ? formatAimProgress(guidance, targetPhrase) : ''),
    [targetPhrase],
  );
  useAimFeedback(targetPhrase, introduction);

  return (
    <>
      <AppText variant="row" tone={isOnTarget ? 'success' : 'text'}>
        {instruction}
      </AppText>
      <FrameText
        label="Distance"
        selectText={selectProgress}
        widestText="180° to go"
        variant="caption"
        tone="secondary"
      />
    </>
  );
}
