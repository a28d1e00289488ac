import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { useSetNightMode } from '@/features/settings/useSetNightMode';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useNightMode } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { HeadingPill } from './HeadingPill';
import { SkyNotices } from './SkyNotices';
import { formatHeadingCorrection } from '../guide/AlignmentSheet';
import { ControlArea } from '../map/ControlArea';
import { useSkyView } from '../map/skyViewContext';
import { useHeadingCorrectionDeg } from '../map/usePointing';

/** The screen margins, the round buttons and the gap beside them. */
const RESERVED_WIDTH = 2 * SPACING.md + MIN_TOUCH_SIZE + SPACING.sm;

/** The heading and notices at the top left, and the round buttons at the top right. */
export function TopControls() {
  const top = useScreenInsets().top + SPACING.sm;
  const statusWidth = useSkyView().viewport.width - RESERVED_WIDTH;
  const isAligning = useAppStore('sky', (state) => state.guide?.kind === 'alignment');
  return (
    <>
      <ControlArea name="notch" style={[styles.notch, { height: top }]} />
      <ControlArea name="status" style={[styles.status, { top, maxWidth: statusWidth }]}>
        <HeadingPill />
        <CorrectionChip />
        <SkyNotices width={statusWidth} />
      </ControlArea>
      <ControlArea name="toolbar" style={[styles.toolbar, { top }]}>
        {!isAligning && <FeatureButtons />}
        <NightModeButton />
      </ControlArea>
    </>
  );
}

function CorrectionChip() {
  const correctionDeg = useHeadingCorrectionDeg();
  const openPanel = useAppStore('sky', (state) => state.openPanel);
  if (correctionDeg === null) return null;
  return (
    <Touchable onPress={() => openPanel('alignment')} style={styles.chipTarget}>
      <Glass style={styles.chip}>
        <Icon name="compass-outline" size={16} />
        <AppText variant="caption" tone="highlight" style={styles.chipText}>
          {formatHeadingCorrection(correctionDeg)}
        </AppText>
      </Glass>
    </Touchable>
  );
}

function FeatureButtons() {
  const navigation = useNavigation();
  const { openPanel, closePanel } = useApp().stores.sky.getState();
  const isTimeOpen = useAppStore('sky', (state) => state.panel === 'time');
  const isPreview = useAppStore('sky', (state) => state.preview !== null);
  return (
    <>
      <RoundButton
        icon="search-outline"
        label="Search the sky"
        onPress={() => navigation.navigate('SkySearch')}
      />
      <RoundButton icon="layers-outline" label="Layers" onPress={() => openPanel('layers')} />
      <RoundButton
        icon="time-outline"
        label="Change time"
        aria-expanded={isTimeOpen}
        isActive={isTimeOpen || isPreview}
        onPress={isTimeOpen ? closePanel : () => openPanel('time')}
      />
    </>
  );
}

function NightModeButton() {
  const isNightMode = useNightMode();
  const setNightMode = useSetNightMode();
  return (
    <RoundButton
      icon={isNightMode ? 'moon' : 'moon-outline'}
      label="Night mode"
      role="switch"
      aria-checked={isNightMode}
      onPress={() => setNightMode(!isNightMode)}
    />
  );
}

const styles = StyleSheet.create({
  notch: { top: 0, left: 0, right: 0 },
  status: { left: SPACING.md, gap: SPACING.sm },
  toolbar: { right: SPACING.md, gap: SPACING.sm },
  chipTarget: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center', marginVertical: -6 },
  chip: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
  chipText: { flexShrink: 1 },
});
