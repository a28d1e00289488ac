import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/LoadingState';
import type { Place } from '@/core/places/place';
import { MS_PER_DAY } from '@/core/time/intervals';
import { getLocalDate } from '@/core/time/localDates';
import { formatClockTime, formatDate } from '@/core/time/timeText';
import type { SkyTables } from '@/data/bundledData';
import { TimeZoneNote } from '@/features/calendar/TimeZoneNote';
import { useAppStore } from '@/hooks/useApp';
import { useSkyTables } from '@/hooks/useSkyTables';

import { SkyLoadFailure } from '../SkyLoadFailure';
import { type LocalSky, useLocalSky } from '../useLocalSky';
import { usePreloadSearchIndex } from './searchIndex';
import { SearchResults } from './SearchResults';
import { TonightSections } from './TonightSections';

interface Props {
  /** Trimmed. An empty query shows tonight's suggestions and tours. */
  query: string;
  ownPlace: Place;
}

/** Results follow a previewed time at the user's own place. Suggestions and tours are always for the real night. */
export function SearchContent({ query, ownPlace }: Props) {
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const previewTimeMs = useAppStore('sky', ({ preview }) =>
    query !== '' && preview?.place === null ? preview.timeMs : null,
  );
  const timeMs = previewTimeMs ?? nowMs;
  const tables = useSkyTables(timeMs);
  if (tables.status === 'loading') return <LoadingState message="Looking at tonight’s sky…" />;
  if (tables.status === 'failed') return <SkyLoadFailure timeMs={timeMs} onRetry={tables.retry} />;
  return (
    <LoadedContent
      query={query}
      ownPlace={ownPlace}
      tables={tables.value}
      isPreview={previewTimeMs !== null}
    />
  );
}

function LoadedContent({
  query,
  ownPlace,
  tables,
  isPreview,
}: Props & { tables: SkyTables; isPreview: boolean }) {
  const sky = useLocalSky(tables, ownPlace);
  usePreloadSearchIndex(sky.catalog);
  return (
    <>
      {isPreview && <PreviewBanner sky={sky} />}
      {query === '' ? (
        <TonightSections sky={sky} />
      ) : (
        <SearchResults query={query} sky={sky} isPreview={isPreview} />
      )}
      <TimeZoneNote
        place={ownPlace}
        interval={{ startMs: tables.timeMs, endMs: tables.timeMs + MS_PER_DAY }}
      />
    </>
  );
}

function PreviewBanner({ sky: { state, timeFormat } }: { sky: LocalSky }) {
  const endPreview = useAppStore('sky', (skyState) => skyState.endPreview);
  const dateText = formatDate(getLocalDate(state.timeMs, timeFormat.getUtcOffsetMs), 'withYear');
  return (
    <Banner
      icon="time-outline"
      message={`You’re previewing ${dateText} at ${formatClockTime(state.timeMs, timeFormat)}.`}
      action={{ label: 'Back to now', onPress: endPreview }}
    />
  );
}
