import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { WidgetGuide } from '@/features/widgets/WidgetGuide';
import { useAppStore } from '@/hooks/useApp';

function WidgetsContent() {
  const { entries, hasUpdateFailed, retryUpdate } = useAppStore('widgets', (widgets) => widgets);

  if (hasUpdateFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Widgets couldn’t be updated"
        message="They may show an earlier place or ask you to open the app."
        action={{ label: 'Try again', onPress: retryUpdate }}
      />
    );
  }
  return entries ? (
    <WidgetGuide entries={entries} />
  ) : (
    <LoadingState message="Working out the nights ahead…" />
  );
}

export function WidgetsScreen() {
  return (
    <Screen header={<StackHeader title="Widgets" subtitle="Tonight’s sky at a glance" />}>
      <WidgetsContent />
    </Screen>
  );
}
