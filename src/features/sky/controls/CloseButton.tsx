import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

export function CloseButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="close" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
