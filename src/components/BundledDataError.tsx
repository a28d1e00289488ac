import { EmptyState } from './EmptyState';

/** The state of a screen whose bundled table could not be read. */
export function BundledDataError({ title, onRetry }: { title: string; onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message="Everything is stored on your phone, so you don’t need a connection. Try again, or restart Starwend."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
