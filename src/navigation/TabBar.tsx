import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlurBackground } from '@/components/BlurBackground';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/tokens';

const TAB_ICONS: Record<string, 'sparkles' | 'calendar' | 'images' | 'settings'> = {
  Sky: 'sparkles',
  Calendar: 'calendar',
  Charts: 'images',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      // VoiceOver has no tab role. It reads "tab, 1 of 4" for the children of a tab bar.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm), borderColor: palette.tabBarBorder },
      ]}
    >
      <BlurBackground color={palette.tabBar} />
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'highlight' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} tone={tone} />
            <AppText
              variant={isSelected ? 'selectedTab' : 'tab'}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.sm },
  /** iOS shrinks text to its minimum size if a fixed line height exceeds the rounded frame. */
  label: { lineHeight: undefined },
});
