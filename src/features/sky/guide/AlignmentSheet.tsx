import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import { listAlignmentReferences } from '@/core/pointing/alignmentReferences';
import { useAppStore } from '@/hooks/useApp';

import { useSkyView } from '../map/skyViewContext';
import { useHeadingCorrectionDeg } from '../map/usePointing';
import { PositionRow } from '../object/PositionRow';

const MAX_REFERENCE_COUNT = 4;

export function formatHeadingCorrection(correctionDeg: number): string {
  return `Compass corrected by ${Math.abs(Math.round(correctionDeg))}°`;
}

/** Explains compass interference and offers objects to align on. The map must show the live sky. */
export function AlignmentSheet({ onClose }: { onClose(): void }) {
  const { sky } = useSkyView();
  const correctionDeg = useHeadingCorrectionDeg();
  const startGuide = useAppStore('sky', (state) => state.startGuide);
  const setHeadingCorrection = useAppStore('sky', (state) => state.setHeadingCorrection);
  const references = listAlignmentReferences(sky).slice(0, MAX_REFERENCE_COUNT);

  function startAlignment(object: SkyObjectRef) {
    startGuide({ kind: 'alignment', object });
  }

  return (
    <Sheet title="Sky looks off?" onClose={onClose}>
      <AppText tone="secondary">
        Magnets and metal confuse the compass. Take off any magnetic case, step away from cars and railings,
        and wave the phone in a figure eight.
      </AppText>
      {correctionDeg !== null && (
        <Banner
          icon="compass-outline"
          tone="success"
          title={formatHeadingCorrection(correctionDeg)}
          message="The correction lasts until the night ends."
          action={{ label: 'Reset compass', onPress: () => setHeadingCorrection(null) }}
        />
      )}
      {references.length === 0 ? (
        <Banner
          title="Nothing to align on right now"
          message="Come back when the Moon or a bright star is up, and fix the map with one tap."
        />
      ) : (
        <Section title="Still off? Pick one you can see">
          <RowGroup>
            {references.map(({ object }) => (
              <PositionRow key={getObjectKey(object)} sky={sky} object={object} onPress={startAlignment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
