import { memo, useEffect, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { describePosition } from '@/core/astronomy/positionText';
import { describeSkyObject } from '@/core/catalog/description';
import { getObjectPosition, type ObservedSky } from '@/core/catalog/observation';
import { describeNextRise } from '@/core/catalog/observationText';
import { getObjectKey } from '@/core/catalog/skyObject';
import { type ObjectSearchResult, searchSkyObjects } from '@/core/search/objectSearch';
import { useApp } from '@/hooks/useApp';

import { GuideRow } from './GuideRow';
import { getSearchIndex } from './searchIndex';

interface SkyProps {
  sky: ObservedSky;
  isPreview: boolean;
}

export function SearchResults({ query, sky, isPreview }: SkyProps & { query: string }) {
  const { recordUsage } = useApp();
  const results = useMemo(() => searchSkyObjects(getSearchIndex(sky.catalog), query), [query, sky.catalog]);
  useEffect(() => recordUsage('sky.search'), [recordUsage]);

  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing by that name"
        message="Try a star, planet or constellation, such as Sirius, Saturn or the Big Dipper."
      />
    );
  }
  return (
    <RowGroup>
      {results.map((result) => (
        <ResultRow key={getObjectKey(result.object)} sky={sky} isPreview={isPreview} {...result} />
      ))}
    </RowGroup>
  );
}

const ResultRow = memo(function ResultRow({
  sky,
  isPreview,
  object,
  name,
  matchedAlias,
}: SkyProps & ObjectSearchResult) {
  const { kindLine } = describeSkyObject(sky.catalog, object);
  return (
    <GuideRow object={object} name={name} timeMs={sky.state.timeMs} keepsPreviewTime>
      {matchedAlias ?? kindLine}
      {'\n'}
      {describeNextRise(sky, object) ?? (
        <>
          <AppText variant="secondary" tone="success">
            {isPreview ? 'Up' : 'Up now'}
          </AppText>
          {` · ${describePosition(getObjectPosition(sky, object))}`}
        </>
      )}
    </GuideRow>
  );
});
