import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
}

/** Explains an empty, failed or denied state and offers the next action. */
export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={64} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
