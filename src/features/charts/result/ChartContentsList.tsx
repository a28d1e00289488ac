import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import type { ChartPhoto } from '@/core/charts/chart';
import type { ChartEntry } from '@/core/charts/chartContents';
import { explainMissingBodies, getCaptureTimeMs } from '@/core/charts/chartText';
import { ObjectImage } from '@/features/sky/ObjectImage';

import type { LoadedOverlay } from './useChartOverlay';

interface Props extends Pick<LoadedOverlay, 'contents' | 'overlay'> {
  photo: ChartPhoto;
  onSelect(object: SkyObjectRef): void;
}

/** Lists what the photo shows, which also makes the chart usable with a screen reader. */
export function ChartContentsList({ contents, overlay, photo, onSelect }: Props) {
  const timeMs = getCaptureTimeMs(photo) ?? undefined;
  const renderEntry = ({ object, title, subtitle }: ChartEntry) => (
    <Row
      key={getObjectKey(object)}
      title={title}
      subtitle={subtitle}
      leading={<ObjectImage object={object} timeMs={timeMs} />}
      onPress={() => onSelect(object)}
    />
  );
  return (
    <>
      <Section
        title="In this photo"
        footnote={overlay.bodies.length === 0 ? explainMissingBodies(photo) : undefined}
      >
        <RowGroup>{contents.objects.map(renderEntry)}</RowGroup>
      </Section>
      {contents.constellations.length > 0 && (
        <Section title="Constellations">
          <RowGroup>{contents.constellations.map(renderEntry)}</RowGroup>
        </Section>
      )}
    </>
  );
}
