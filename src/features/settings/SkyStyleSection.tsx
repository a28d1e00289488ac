import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SHOWCASE_SKY, SkyImage } from '@/components/SkyImage';
import { Touchable } from '@/components/Touchable';
import { SKY_STYLE_IDS, type SkyStyleId } from '@/core/sky/appearance';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

const STYLE_NAMES: Record<SkyStyleId, string> = {
  deepSpace: 'Deep space',
  parchment: 'Parchment',
  technical: 'Technical',
  vibrant: 'Vibrant',
  clean: 'Clean',
};

const NIGHT_MODE_NOTE = 'Night mode overrides every style’s colors.';

export function SkyStyleSection() {
  const isNightMode = useNightMode();
  return (
    <Section title="Sky style" footnote={isNightMode ? NIGHT_MODE_NOTE : undefined}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Sky style"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.options}
      >
        {SKY_STYLE_IDS.map((styleId) => (
          <StyleOption key={styleId} styleId={styleId} />
        ))}
      </ScrollView>
    </Section>
  );
}

function StyleOption({ styleId }: { styleId: SkyStyleId }) {
  const { stores, recordUsage } = useApp();
  const palette = usePalette();
  const isSelected = useAppStore('settings', (settings) => settings.style === styleId);
  const outline = isSelected
    ? { borderWidth: 2, borderColor: palette.accent }
    : { borderWidth: 1, borderColor: palette.track };

  function selectStyle() {
    if (isSelected) return;
    stores.settings.getState().updateSettings({ style: styleId });
    recordUsage('settings.changeStyle');
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={selectStyle} style={styles.option}>
      <View>
        <SkyImage sky={SHOWCASE_SKY} styleId={styleId} style={styles.preview} />
        <View style={[styles.outline, outline]} />
      </View>
      <AppText variant="tab" tone={isSelected ? 'highlight' : 'muted'} isCentered>
        {STYLE_NAMES[styleId]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.screen },
  options: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.screen },
  option: { flexGrow: 1, gap: 6 },
  preview: { minWidth: 62, height: 98, borderRadius: RADII.tile },
  outline: { position: 'absolute', inset: 0, borderRadius: RADII.tile },
});
