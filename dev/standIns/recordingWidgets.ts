import type { WidgetTimeline } from '@/core/widgets/widgetSchema';
import type { Widgets } from '@/services/widgets';

export interface RecordingWidgets extends Widgets {
  /** Oldest first. */
  readonly publishedTimelines: readonly WidgetTimeline[];
}

export function createRecordingWidgets(): RecordingWidgets {
  const publishedTimelines: WidgetTimeline[] = [];
  return {
    publishedTimelines,
    async publishTimeline(timeline) {
      publishedTimelines.push(timeline);
    },
  };
}
