import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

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
      {icon ? <IconBadge name={icon} /> : leading}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: SPACING.sm },
  text: { flex: 1, gap: 1, paddingVertical: 2 },
});
