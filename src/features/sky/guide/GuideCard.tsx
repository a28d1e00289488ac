import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { CloseButton } from '../controls/CloseButton';
import { useSkyView } from '../map/skyViewContext';
import { ObjectImage } from '../ObjectImage';

const IMAGE_SIZE = 32;

interface Props {
  /** The accessible name of the button that ends the guide. */
  closeLabel: string;
  /** Pictured beside the header. */
  object?: SkyObjectRef;
  header: ReactNode;
  children?: ReactNode;
}

/** The panel of Aim, a tour or compass alignment. */
export function GuideCard({ closeLabel, object, header, children }: Props) {
  const { timeMs } = useSkyView().sky.state;
  const endGuide = useAppStore('sky', (state) => state.endGuide);
  return (
    <Glass>
      <View style={styles.headerRow}>
        {object && <ObjectImage object={object} size={IMAGE_SIZE} timeMs={timeMs} />}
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
    minHeight: 52,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
  },
  header: { flex: 1, paddingVertical: SPACING.sm },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingBottom: 12 },
});
