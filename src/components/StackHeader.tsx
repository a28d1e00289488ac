import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface Props {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen, with its back button. */
export function StackHeader({ title, subtitle, trailing }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
