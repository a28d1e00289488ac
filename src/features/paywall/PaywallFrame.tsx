import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { SHOWCASE_SKY, SkyImage } from '@/components/SkyImage';
import { usePalette } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SPACING } from '@/theme/tokens';

const SKY_ASPECT_RATIO = 0.8;
const FADE_HEIGHT = 110;
/** How far the text extends into the opaque end of the fade. */
const FADE_OVERLAP = 20;

/** The sky and close button around every paywall state. Content grows upwards over the sky, then scrolls. */
export function PaywallFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { background, transparent } = usePalette();
  return (
    <View style={[styles.screen, { backgroundColor: background }]}>
      <View style={styles.sky}>
        <SkyImage sky={SHOWCASE_SKY} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[transparent, background]} style={styles.fade} />
      </View>
      <RoundButton
        icon="close"
        label="Close"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + SPACING.sm }]}
      />
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.scrollContent}
        showsVerticalScrollIndicator={false}
        bounces={false}
      >
        <LinearGradient colors={[transparent, background]} style={styles.fade} />
        <View style={{ backgroundColor: background, paddingBottom: Math.max(insets.bottom, SPACING.md) }}>
          <View style={styles.content}>
            <AppText variant="wordmark" tone="accent">
              Starwend Premium
            </AppText>
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sky: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: SKY_ASPECT_RATIO,
    justifyContent: 'flex-end',
  },
  fade: { height: FADE_HEIGHT },
  close: { position: 'absolute', right: SPACING.md, zIndex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  content: { marginTop: -FADE_OVERLAP, gap: 2, paddingHorizontal: SPACING.lg },
});
