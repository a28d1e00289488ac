import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface LabeledAction {
  readonly label: string;
  onPress(): void;
}

interface Props {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: 'information' | 'warning' | 'success';
  action?: LabeledAction;
  onDismiss?(): void;
}

/** A notice with an optional next action. It is legible both on a screen and over the sky. */
export function Banner({
  message,
  title,
  icon = 'information-circle-outline',
  tone = 'information',
  action,
  onDismiss,
}: Props) {
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <Glass style={styles.banner}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={[styles.content, !onDismiss && styles.contentToEdge]}>
        <View accessible role="alert" style={[styles.text, action && styles.textAboveAction]}>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText variant="secondary" tone="secondary">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" tone="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" size={18} tone="muted" />
        </Touchable>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  icon: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
  contentToEdge: { paddingRight: SPACING.md },
  text: { gap: 2, paddingVertical: 13 },
  textAboveAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start', justifyContent: 'center' },
  dismiss: { alignItems: 'center', justifyContent: 'center' },
});
