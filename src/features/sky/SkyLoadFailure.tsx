import { EmptyState } from '@/components/EmptyState';
import { isSupportedTime, UNSUPPORTED_DATE_MESSAGE } from '@/core/astronomy/ephemerisLayout';
import { useAppStore } from '@/hooks/useApp';

/** Explains that the sky for `timeMs` did not load. A failed preview leads back to the live sky. */
export function SkyLoadFailure({ timeMs, onRetry }: { timeMs: number; onRetry(): void }) {
  const endPreview = useAppStore('sky', (state) => (state.preview ? state.endPreview : null));
  return (
    <EmptyState
      icon="cloudy-night-outline"
      title="Couldn’t load the sky"
      message={
        isSupportedTime(timeMs) ? 'The star data on this phone didn’t open.' : UNSUPPORTED_DATE_MESSAGE
      }
      action={
        endPreview ? { label: 'Back to now', onPress: endPreview } : { label: 'Try again', onPress: onRetry }
      }
    />
  );
}
