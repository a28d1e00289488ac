export type DeepLink =
  { readonly target: 'calendar' } | { readonly target: 'event'; readonly eventId: string };

export const CALENDAR_URL = 'starwend://calendar';

const EVENT_URL_PATTERN = /^starwend:\/\/event\/([\w-]+)$/;

/** An event ID consists of URL-safe characters. */
export function getEventUrl(eventId: string): string {
  return `starwend://event/${eventId}`;
}

/** Returns null for any URL that is not `CALENDAR_URL` or a result of `getEventUrl`. */
export function parseDeepLink(url: string): DeepLink | null {
  if (url === CALENDAR_URL) return { target: 'calendar' };
  const eventId = EVENT_URL_PATTERN.exec(url)?.[1];
  return eventId === undefined ? null : { target: 'event', eventId };
}
