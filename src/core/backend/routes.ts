export const CHART_PHOTOS_PATH = '/v1/chart-photos';
export const USAGE_EVENTS_PATH = '/v1/events';
export const TIME_ZONE_PATH = '/v1/timezone';
