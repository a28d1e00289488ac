import { z } from 'zod';

const moonSchema = z.object({
  name: z.string(),
  detail: z.string(),
  litSide: z.enum(['left', 'right']),
  /** The signed width of the terminator's ellipse in Moon diameters: -1 at new Moon, 0 at a quarter, 1 at full. */
  terminatorWidth: z.number(),
});

/** An absent field is omitted, because iOS stores the content in a property list, which has no null. */
const contentSchema = z.object({
  /** The deep link that a tap opens. */
  url: z.string(),
  overline: z.string(),
  title: z.string(),
  detail: z.string(),
  /** A further line for the medium size. */
  note: z.string().optional(),
  placeName: z.string().optional(),
  /** The only text of the circular Lock Screen widget. */
  caption: z.string(),
  /** Replaces the Moon glyph in the sizes that have one picture. */
  icon: z.enum(['meteorShower', 'eclipse', 'opposition', 'conjunction', 'location', 'refresh']).optional(),
  moon: moonSchema.optional(),
  accessibilityLabel: z.string(),
});

/** An entry is on display from `startMs`, an integer, until the next entry starts. */
const entrySchema = z.object({ startMs: z.number(), content: contentSchema });

export const widgetTimelineSchema = z.object({
  /** In ascending order. The last entry stays on display indefinitely. */
  entries: z.array(entrySchema).min(1),
  isNightMode: z.boolean(),
});

export type WidgetMoon = z.infer<typeof moonSchema>;
export type WidgetContent = z.infer<typeof contentSchema>;
export type WidgetIcon = NonNullable<WidgetContent['icon']>;
export type WidgetEntry = z.infer<typeof entrySchema>;
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>;
