/** The widgets that app.config.js declares. `npm run check:native` compares the generated projects with them. */
export const IOS_WIDGET_NAME = 'SkyEvents';
export const ANDROID_WIDGET_NAMES = ['SkyEventsSmall', 'SkyEventsMedium'];
