import type { Observer } from '@/core/astronomy/coordinates';
import { getMoonLitSide } from '@/core/astronomy/moonPhase';
import type { NightSummary } from '@/core/astronomy/nightSummary';
import { describeDarkness, describeMoonTimes } from '@/core/astronomy/nightText';
import { type CurrentDates, groupEvents, isWithinTonight } from '@/core/events/eventGroups';
import { getEventCardNote, summarizeEvent } from '@/core/events/eventText';
import { type EventKind, isSolarEclipse, type SkyEvent } from '@/core/events/skyEvent';
import { CALENDAR_URL, getEventUrl } from '@/core/links/deepLinks';
import { selectMaximum } from '@/core/math/numericSearch';
import { capitalizeText } from '@/core/text/capitalizeText';
import { formatClockTime, formatDate, type TimeFormat } from '@/core/time/timeText';

import type { WidgetContent, WidgetMoon } from './widgetSchema';

/** The sky over the user's own place at the start of a timeline entry. */
interface WidgetSky {
  readonly observer: Observer;
  readonly placeName: string;
  readonly dates: CurrentDates;
  readonly tonight: NightSummary;
  /** The events that have not ended, in order of `startMs`. */
  readonly upcomingEvents: readonly SkyEvent[];
}

/** Of several events in one night, the widget shows the kind with the highest priority. */
const KIND_PRIORITIES: Record<EventKind, number> = {
  eclipse: 5,
  meteorShower: 4,
  opposition: 3,
  conjunction: 2,
  fullMoon: 1,
  newMoon: 1,
};

function addAccessibilityLabel(content: Omit<WidgetContent, 'accessibilityLabel'>): WidgetContent {
  const { overline, title, detail, moon, placeName } = content;
  const sentences = [overline, title, detail, moon && `${moon.name}, ${moon.detail}`, placeName];
  return { ...content, accessibilityLabel: sentences.filter(Boolean).join('. ').replace(/\n/g, '. ') };
}

const PROMPT_FIELDS = { url: CALENDAR_URL, overline: 'Starwend', caption: 'Open app' };

export const NO_PLACE_CONTENT = addAccessibilityLabel({
  ...PROMPT_FIELDS,
  icon: 'location',
  title: 'Set your location',
  detail: 'Open the app to choose your place',
});

export const EXPIRED_CONTENT = addAccessibilityLabel({
  ...PROMPT_FIELDS,
  icon: 'refresh',
  title: 'Time for a refresh',
  detail: 'Open the app to see tonight’s sky',
});

function formatIllumination({ moonPhase }: NightSummary): string {
  return `${Math.round(moonPhase.illuminatedFraction * 100)}%`;
}

function describeMoon({ tonight, observer }: WidgetSky, timeFormat: TimeFormat): WidgetMoon {
  return {
    name: tonight.moonPhase.name,
    detail: `${formatIllumination(tonight)} lit\n${capitalizeText(describeMoonTimes(tonight, timeFormat))}`,
    litSide: getMoonLitSide(tonight.moonPhase, observer),
    terminatorWidth: 2 * tonight.moonPhase.illuminatedFraction - 1,
  };
}

function describeNight({ tonight, upcomingEvents: [nextEvent] }: WidgetSky, timeFormat: TimeFormat) {
  const { headline, notes } = describeDarkness(tonight, timeFormat);
  const isDarknessOpenEnded = (tonight.duskMs === null) !== (tonight.dawnMs === null);
  return {
    url: CALENDAR_URL,
    overline: 'Tonight',
    title: headline,
    detail: isDarknessOpenEnded ? 'Full darkness' : notes[notes.length - 1],
    caption: formatIllumination(tonight),
    ...(nextEvent && { note: `${formatDate(nextEvent.localDate, 'monthDay')} · ${nextEvent.title}` }),
  };
}

/** A solar eclipse has its eye-safety warning in `detail`, which the small size also shows. */
function describeEventDetails(event: SkyEvent, timeFormat: TimeFormat) {
  if (isSolarEclipse(event)) {
    return { detail: `Use eclipse glasses\nBest at ${formatClockTime(event.bestMoment.timeMs, timeFormat)}` };
  }
  const note = getEventCardNote(event);
  // A comma, unlike a middle dot, can end a wrapped line.
  const detail = summarizeEvent(event, timeFormat).replace(/ · /g, ', ');
  return { detail, ...(note !== null && { note }) };
}

function describeEvent(event: SkyEvent, dates: CurrentDates, timeFormat: TimeFormat) {
  const { kind } = event;
  const [{ heading }] = groupEvents([event], dates);
  return {
    ...describeEventDetails(event, timeFormat),
    url: getEventUrl(event.id),
    overline: heading,
    title: event.title,
    caption: heading,
    ...(kind !== 'fullMoon' && kind !== 'newMoon' && { icon: kind }),
  };
}

/** Returns tonight's main event or, without one, tonight's dark hours; both with the Moon and the place. */
export function createWidgetContent(sky: WidgetSky, timeFormat: TimeFormat): WidgetContent {
  const { dates, placeName, upcomingEvents } = sky;
  const currentEvents = upcomingEvents.filter((event) => isWithinTonight(event, dates));
  const mainEvent =
    currentEvents.length > 0 ? selectMaximum(currentEvents, ({ kind }) => KIND_PRIORITIES[kind]) : null;
  return addAccessibilityLabel({
    ...(mainEvent ? describeEvent(mainEvent, dates, timeFormat) : describeNight(sky, timeFormat)),
    moon: describeMoon(sky, timeFormat),
    placeName,
  });
}
