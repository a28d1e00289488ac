import { AndroidWidget } from './AndroidWidget';
import { createIosWidgetProps, IosWidget } from './IosWidget';

/** The argument of `createDeviceWidgets`. */
export const WIDGET_VIEWS = {
  ios: { layout: IosWidget, createProps: createIosWidgetProps },
  android: AndroidWidget,
};
