import { createObservingSite } from '@/core/astronomy/observingSite';
import { findEvents } from '@/core/events/eventSearch';
import type { Place } from '@/core/places/place';
import { EXPIRED_CONTENT, NO_PLACE_CONTENT } from '@/core/widgets/widgetContent';
import type { WidgetContent, WidgetEntry } from '@/core/widgets/widgetSchema';
import { generateWidgetEntries, getTimelineSearchWindow } from '@/core/widgets/widgetTimeline';
import { LONDON, MOAB } from '@dev/samplePlaces';

import { loadFullEphemeris } from './ephemeris';

async function startTimeline(place: Place, timeUtc: string) {
  const ephemeris = await loadFullEphemeris();
  const site = createObservingSite(place);
  const nowMs = Date.parse(timeUtc);
  const events = findEvents(ephemeris, site, getTimelineSearchWindow(nowMs));
  return generateWidgetEntries(ephemeris, {
    site,
    placeName: place.label,
    events,
    uses24HourClock: true,
    nowMs,
  });
}

export async function buildEntries(place: Place, timeUtc: string): Promise<WidgetEntry[]> {
  return Array.from(await startTimeline(place, timeUtc));
}

export async function buildContent(place: Place, timeUtc: string): Promise<WidgetContent> {
  const [{ content }] = await startTimeline(place, timeUtc);
  return content;
}

export const WIDGET_STATES: [name: string, getContent: () => Promise<WidgetContent>][] = [
  ['dark hours', () => buildContent(LONDON, '2027-01-12T12:00:00Z')],
  ['an event', () => buildContent(MOAB, '2027-08-12T20:00:00Z')],
  ['no full darkness', () => buildContent(LONDON, '2027-06-23T18:00:00Z')],
  ['no location', async () => NO_PLACE_CONTENT],
  ['expired data', async () => EXPIRED_CONTENT],
];

/** Returns the texts that each size must show for `content`, in reading order. */
export function listExpectedTexts({
  overline,
  title,
  detail,
  note,
  placeName,
  caption,
  moon,
}: WidgetContent) {
  return {
    small: [overline, title, detail, placeName].filter(Boolean),
    medium: [overline, title, detail, note, placeName, moon?.name, moon?.detail].filter(Boolean),
    circular: [caption],
    rectangular: [title, detail],
  };
}

/** Returns the distinct green and blue digits of the `#RRGGBB` colours in a view tree. */
export function listGreenBlueDigits(viewTree: unknown): string[] {
  const colors = JSON.stringify(viewTree).match(/#[0-9A-F]{6}/gi) ?? [];
  return [...new Set(colors.map((color) => color.slice(3)))];
}
