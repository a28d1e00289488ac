import { useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { FigureRow } from '@/components/FigureRow';
import { Sheet } from '@/components/Sheet';
import { describeSkyObject } from '@/core/catalog/description';
import { describeObservation } from '@/core/catalog/observationText';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { GuideButton } from '../guide/GuideButton';
import { useSkyView } from '../map/skyViewContext';
import { useStartAim } from '../useStartAim';
import { useRevealObject } from './useRevealObject';
import { useSelectObject } from './useSelectObject';

/** In a shorter viewport, or with larger text, the sheet scrolls, so the facts come last and the button stays in view. */
const MIN_REGULAR_VIEWPORT_HEIGHT = 760;

export function ObjectSheet({ object }: { object: SkyObjectRef }) {
  const { sky, viewport } = useSkyView();
  const selectObject = useSelectObject();
  const startAim = useStartAim({ keepsPreviewTime: true });
  const isOtherPlace = useAppStore('sky', (state) => Boolean(state.preview?.place));
  const [sheetTop, setSheetTop] = useState(viewport.height / 2);
  const { title, kindLine, subtitle, facts } = describeSkyObject(sky.catalog, object);
  const { summary, figures } = useMemo(() => describeObservation(sky, object), [object, sky]);
  const overline = object.kind === 'constellation' ? `${kindLine} · ${subtitle}` : kindLine;
  const isCompact = viewport.height / PixelRatio.getFontScale() < MIN_REGULAR_VIEWPORT_HEIGHT;
  const factsText = <AppText tone="secondary">{facts ?? subtitle}</AppText>;

  useRevealObject(object, sheetTop);
  useAnnouncement(`${title}. ${overline}`);

  return (
    <Sheet
      title={title}
      overline={overline}
      isModal={false}
      onClose={() => selectObject(null)}
      onTopChange={setSheetTop}
    >
      <View style={styles.text}>
        <AppText variant="label" tone="highlight">
          {summary}
        </AppText>
        {!isCompact && factsText}
      </View>
      {!isCompact && <Divider />}
      <FigureRow figures={figures} />
      <GuideButton
        object={object}
        label={isOtherPlace ? 'Find it in my sky' : 'Guide me there'}
        size="medium"
        onPress={() => startAim(object)}
      />
      {isCompact && factsText}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
