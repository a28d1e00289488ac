import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glass } from '@/components/Glass';
import { describeLimitMagnitude, roundLimitMagnitude } from '@/core/catalog/brightness';
import { MAX_LIMIT_MAGNITUDE, MIN_LIMIT_MAGNITUDE } from '@/core/sky/appearance';
import { useApp, useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { SkySlider } from './SkySlider';
import { useSkyView } from '../map/skyViewContext';

const MAGNITUDE_STEP = 0.1;
const ACCESSIBILITY_MAGNITUDE_STEP = 0.5;

/** The star visibility slider and, on a phone with sensors, Freeze. */
export function StarBar() {
  const isSensorAvailable = useAppStore('sky', (state) => state.isSensorAvailable);
  return (
    <Glass style={styles.bar}>
      <StarSlider />
      {isSensorAvailable && <FreezeButton />}
    </Glass>
  );
}

function StarSlider() {
  const { loop } = useSkyView();
  const savedLimit = useAppStore('settings', (settings) => settings.limitMag);
  const updateSettings = useAppStore('settings', (settings) => settings.updateSettings);
  const [draftDescription, setDraftDescription] = useState<string | null>(null);
  const description = draftDescription ?? describeLimitMagnitude(savedLimit);

  function handleDrag(value: number) {
    const limitMagnitude = roundLimitMagnitude(value);
    loop.setDrafts({ limitMagnitude });
    setDraftDescription(describeLimitMagnitude(limitMagnitude));
  }

  function handleCommit(value: number) {
    updateSettings({ limitMag: roundLimitMagnitude(value) });
    setDraftDescription(null);
  }

  return (
    <View style={styles.sliderColumn}>
      <View aria-hidden style={styles.captions}>
        <AppText variant="caption" tone="secondary">
          Stars
        </AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </View>
      <SkySlider
        label="Stars shown"
        value={savedLimit}
        valueText={`${description}, magnitude ${savedLimit}`}
        minimumValue={MIN_LIMIT_MAGNITUDE}
        maximumValue={MAX_LIMIT_MAGNITUDE}
        step={MAGNITUDE_STEP}
        accessibilityStep={ACCESSIBILITY_MAGNITUDE_STEP}
        onDrag={handleDrag}
        onCommit={handleCommit}
      />
    </View>
  );
}

function FreezeButton() {
  const { stores, recordUsage } = useApp();
  const isFrozen = useAppStore('sky', (state) => state.freezeCause !== null);

  function toggleFreeze() {
    stores.sky.getState().setFrozen(!isFrozen);
    if (!isFrozen) recordUsage('sky.freeze');
  }

  return (
    <Button
      label={isFrozen ? 'Unfreeze' : 'Freeze'}
      icon={isFrozen ? 'play' : 'pause'}
      variant={isFrozen ? 'primary' : 'secondary'}
      size="medium"
      onPress={toggleFreeze}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    paddingLeft: SPACING.card,
  },
  /** The negative margins overlap the slider's touch target with the captions and the bar's padding. */
  sliderColumn: { flex: 1, marginRight: 6, marginBottom: -10 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -10,
  },
});
