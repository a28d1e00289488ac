import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE_WITH_ICON = 1.5;

export interface RowProps extends AccessibilityProps {
  title: string;
  /** Text, which may contain nested `AppText`. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** A picture to show instead of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. A pressable row must not contain another control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({ title, subtitle, icon, leading, trailing, onPress, ...accessibilityProps }: RowProps) {
  const content = (
    <>
      {icon ? <RowIcon name={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} onPress={onPress} {...accessibilityProps}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}

/** Large text takes the decorative icon's width, so that a long word is not broken. */
function RowIcon({ name }: { name: IconName }) {
  const { fontScale } = useWindowDimensions();
  return fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconBadge name={name} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: SPACING.sm },
  text: { flex: 1, gap: 1, paddingVertical: 2 },
});
