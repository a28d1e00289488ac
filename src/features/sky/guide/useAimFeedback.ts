import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { AimGuidance } from '@/core/pointing/aimGuidance';
import { formatAimInstruction, formatAimProgress } from '@/core/pointing/aimText';
import { useApp } from '@/hooks/useApp';

import { useSkyView } from '../map/skyViewContext';

/** An unchanged instruction is announced again when the separation has changed by this much. */
const ANNOUNCEMENT_STEP_DEG = 20;

/**
 * Plays one haptic on reaching the target, and announces the guidance to screen readers. The first announcement
 * starts with `introduction`.
 */
export function useAimFeedback(targetPhrase: string, introduction: string): void {
  const { haptics } = useApp().services;
  const { output } = useSkyView().loop;

  useEffect(
    () =>
      output.subscribe(({ guidance }, previousOutput) => {
        const wasOnTarget = previousOutput.guidance?.direction === 'onTarget';
        if (guidance?.direction === 'onTarget' && !wasOnTarget) haptics.playHaptic('success');
      }),
    [haptics, output],
  );

  useEffect(() => {
    let announcedGuidance: AimGuidance | null = null;
    return output.subscribe(({ guidance }) => {
      if (!guidance) return;
      const isRepetition =
        guidance.direction === announcedGuidance?.direction &&
        Math.abs(guidance.separationDeg - announcedGuidance.separationDeg) < ANNOUNCEMENT_STEP_DEG;
      if (isRepetition) return;

      const text = `${formatAimInstruction(guidance, targetPhrase)}. ${formatAimProgress(guidance, targetPhrase)}.`;
      AccessibilityInfo.announceForAccessibility(announcedGuidance ? text : `${introduction} ${text}`.trim());
      announcedGuidance = guidance;
    });
  }, [introduction, output, targetPhrase]);
}
