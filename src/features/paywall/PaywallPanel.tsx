import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/tokens';

interface Props {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The headline and content of one paywall state. */
export function PaywallPanel({ title, message, children }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.panel}>
      <View style={styles.text}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {message !== undefined && <AppText tone="secondary">{message}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.card },
  text: { gap: 2 },
});
