import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { CloseButton } from '../controls/CloseButton';

interface Props {
  /** The accessible name of the button that ends the guide. */
  closeLabel: string;
  leading?: ReactNode;
  header: ReactNode;
  children?: ReactNode;
}

/** The panel of Aim, a tour or compass alignment. */
export function GuideCard({ closeLabel, leading, header, children }: Props) {
  const endGuide = useAppStore('sky', (state) => state.endGuide);
  return (
    <Glass>
      <View style={styles.headerRow}>
        {leading}
        <View style={styles.header}>{header}</View>
        <CloseButton label={closeLabel} onPress={endGuide} />
      </View>
      {Boolean(children) && <View style={styles.body}>{children}</View>}
    </Glass>
  );
}

const styles = StyleSheet.create({
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
  },
  header: { flex: 1, paddingVertical: SPACING.sm },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingBottom: 12 },
});
