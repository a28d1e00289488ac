import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent } from '@/core/widgets/widgetSchema';
import type { Widgets } from '@/services/widgets';

import { IOS_WIDGET_NAME } from './widgetNames';

export interface IosWidgetView<Props> {
  /** A function with the `'widget'` directive. */
  readonly layout: (props: Props, environment: WidgetEnvironment) => JSX.Element;
  /** The result goes into `UserDefaults`, where a null or undefined value terminates the app. */
  readonly createProps: (content: WidgetContent, isNightMode: boolean) => Props;
}

/** Stores the layout and the timeline in the app group, from where WidgetKit shows each entry at its date. */
export function createIosWidgets<Props extends object>({
  layout,
  createProps,
}: IosWidgetView<Props>): Widgets {
  const widget = createWidget(IOS_WIDGET_NAME, layout);
  return {
    async publishTimeline({ entries, isNightMode }) {
      widget.updateTimeline(
        entries.map(({ startMs, content }) => ({
          date: new Date(startMs),
          props: createProps(content, isNightMode),
        })),
      );
    },
  };
}
