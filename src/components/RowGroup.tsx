import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
  isAccented?: boolean;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, isAccented }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isAccented={isAccented} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: 0 },
});
