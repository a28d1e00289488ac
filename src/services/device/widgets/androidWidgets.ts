import type { JSX } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { EXPIRED_CONTENT } from '@/core/widgets/widgetContent';
import { type WidgetContent, type WidgetTimeline, widgetTimelineSchema } from '@/core/widgets/widgetSchema';
import { findEntryAt } from '@/core/widgets/widgetTimeline';
import type { Services } from '@/services/services';
import type { Widgets } from '@/services/widgets';

import { ANDROID_WIDGET_NAMES } from './widgetNames';

export type AndroidWidgetView = (props: {
  content: WidgetContent;
  isNightMode: boolean;
  widthDp: number;
  heightDp: number;
}) => JSX.Element;

export type AndroidWidgetServices = Pick<Services, 'clock' | 'logError' | 'storage'>;

const TIMELINE_KEY = 'widgetTimeline';
const FALLBACK_TIMELINE: WidgetTimeline = {
  entries: [{ startMs: 0, content: EXPIRED_CONTENT }],
  isNightMode: false,
};

/**
 * Android has no widget timeline. It starts a headless task when a widget is added or resized and once per update
 * period, and the task draws the current entry of the stored timeline. Call this while the bundle loads, because the
 * task starts without mounting the app.
 */
export function createAndroidWidgets(
  renderView: AndroidWidgetView,
  { clock, logError, storage }: AndroidWidgetServices,
): Widgets {
  async function readTimeline(): Promise<WidgetTimeline> {
    try {
      const text = await storage.getItem(TIMELINE_KEY);
      return text === null ? FALLBACK_TIMELINE : widgetTimelineSchema.parse(JSON.parse(text));
    } catch (error) {
      logError(`Reading key "${TIMELINE_KEY}"`, error);
      return FALLBACK_TIMELINE;
    }
  }

  function renderCurrentEntry({ entries, isNightMode }: WidgetTimeline, { width, height }: WidgetInfo) {
    const { content } = findEntryAt(entries, clock.getTimeMs());
    return renderView({ content, isNightMode, widthDp: width, heightDp: height });
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderCurrentEntry(await readTimeline(), widgetInfo));
  });

  return {
    async publishTimeline(timeline) {
      await storage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      for (const widgetName of ANDROID_WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderCurrentEntry(timeline, widgetInfo),
        });
      }
    },
  };
}
