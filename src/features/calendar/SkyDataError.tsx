import { EmptyState } from '@/components/EmptyState';

export function SkyDataError({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load the sky data"
      message="It’s stored on your phone, so you don’t need a connection. Try again, or restart Starwend."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
