import type { WidgetTimeline } from '@/core/widgets/widgetSchema';

/** The Home Screen and Lock Screen widgets. */
export interface Widgets {
  /** Replaces the timeline, which the widgets then follow without the app running. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}
