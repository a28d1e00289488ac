import { useCallback } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/LoadingState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { describeDirection } from '@/core/astronomy/positionText';
import { getObjectKey } from '@/core/catalog/skyObject';
import { suggestTonightObjects, type TonightSuggestions } from '@/core/learning/suggestions';
import type { Tour } from '@/core/learning/tour';
import { listUpcomingTours, listVisibleTours, type UpcomingTour } from '@/core/learning/tourAvailability';
import { formatClockTime, type TimeFormat } from '@/core/time/timeText';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { yieldToEventLoop } from '@/services/scheduling';

import { SkyLoadFailure } from '../SkyLoadFailure';
import type { LocalSky } from '../useLocalSky';
import { useOpenSky } from '../useOpenSky';
import { GuideRow } from './GuideRow';

const MAX_UPCOMING_TOUR_COUNT = 3;

interface TonightTours {
  readonly visibleTours: readonly Tour[];
  readonly upcomingTours: readonly UpcomingTour[];
}

async function planTonight({
  catalog,
  ephemeris,
  place,
  state,
}: LocalSky): Promise<TonightSuggestions & TonightTours> {
  const context = { catalog, ephemeris, site: createObservingSite(place) };
  await yieldToEventLoop();
  const suggestions = suggestTonightObjects(context, state.timeMs);
  await yieldToEventLoop();
  return {
    ...suggestions,
    visibleTours: listVisibleTours(context, state.timeMs),
    upcomingTours: listUpcomingTours(context, state.timeMs).slice(0, MAX_UPCOMING_TOUR_COUNT),
  };
}

/** "Tonight for you" and the star-hops. `sky` is the user's own, at the real time. */
export function TonightSections({ sky }: { sky: LocalSky }) {
  const plan = useAsyncValue(useCallback(() => planTonight(sky), [sky]));
  if (plan.status === 'loading') return <LoadingState message="Looking at tonight’s sky…" />;
  if (plan.status === 'failed') return <SkyLoadFailure timeMs={sky.state.timeMs} onRetry={plan.retry} />;
  return (
    <>
      <SuggestionSection {...plan.value} timeFormat={sky.timeFormat} />
      <TourSection {...plan.value} timeFormat={sky.timeFormat} />
    </>
  );
}

function SuggestionSection({
  suggestions,
  notice,
  timeFormat,
}: TonightSuggestions & { timeFormat: TimeFormat }) {
  return (
    <Section title="Tonight for you">
      {notice !== null && <Banner icon="sunny-outline" message={notice} />}
      {suggestions.length > 0 && (
        <RowGroup isAccented>
          {suggestions.map(({ object, name, reason, bestMoment }) => (
            <GuideRow
              key={getObjectKey(object)}
              object={object}
              name={name}
              description={reason}
              timeMs={bestMoment.timeMs}
            >
              <AppText variant="secondary" tone="highlight">
                Best at {formatClockTime(bestMoment.timeMs, timeFormat)} · {describeDirection(bestMoment)}
              </AppText>
            </GuideRow>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function TourSection({ visibleTours, upcomingTours, timeFormat }: TonightTours & { timeFormat: TimeFormat }) {
  const { stores } = useApp();
  const openSky = useOpenSky();

  function startTour(tour: Tour) {
    const { endPreview, startGuide } = stores.sky.getState();
    endPreview();
    startGuide({ kind: 'tour', tour, stepIndex: 0 });
    openSky();
  }

  if (visibleTours.length + upcomingTours.length === 0) {
    return (
      <Section
        title="Star-hops"
        footnote="No star-hop is up for the rest of tonight. Come back when the sky is dark."
      />
    );
  }
  return (
    <Section
      title="Star-hops"
      footnote="Each one teaches you to find your way from star to star without the phone."
    >
      <RowGroup>
        {visibleTours.map((tour) => (
          <Row
            key={tour.id}
            icon="footsteps-outline"
            title={tour.title}
            subtitle={tour.summary}
            onPress={() => startTour(tour)}
          />
        ))}
        {upcomingTours.map(({ tour, startMs }) => (
          <Row
            key={tour.id}
            accessible
            icon="time-outline"
            title={tour.title}
            subtitle={`Ready from ${formatClockTime(startMs, timeFormat)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
