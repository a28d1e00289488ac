import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { FADE_DURATION_MS, SPACING } from '@/theme/tokens';

const MAX_SCRIM_HEIGHT = 104;

interface Props {
  /** Shown above the overline, where the sky fades out. */
  image?: ReactNode;
  overline: string;
  title: string;
  /** The button that stays pinned while the content scrolls. */
  button: ReactNode;
  children: ReactNode;
}

/** The layout of a step: content at the bottom, on a scrim that grows with it over the sky. */
export function OnboardingStep({ image, overline, title, button, children }: Props) {
  const palette = usePalette();
  const insets = useScreenInsets();
  const background = { backgroundColor: palette.background };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        bounces={false}
        showsVerticalScrollIndicator={false}
      >
        <LinearGradient colors={[palette.transparent, palette.background]} style={styles.scrim}>
          {image}
        </LinearGradient>
        <View style={background}>
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.content}>
            <View>
              <AppText variant="wordmark" tone="accent" isCentered>
                {overline}
              </AppText>
              <AppText role="heading" variant="largeTitle" isCentered>
                {title}
              </AppText>
            </View>
            {children}
          </Animated.View>
        </View>
      </ScrollView>
      <View style={[styles.footer, background, { paddingBottom: insets.bottom + SPACING.md }]}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  /** On a short screen, the scrim shrinks before the content scrolls. */
  scrim: { flexGrow: 1, minHeight: SPACING.lg, maxHeight: MAX_SCRIM_HEIGHT, alignItems: 'center' },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
