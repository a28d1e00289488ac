import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import type { WidgetContent } from '@/core/widgets/widgetSchema';
import { SPACING } from '@/theme/tokens';

import { MediumPreview, SmallPreview } from './HomeScreenPreviews';

interface Props {
  content: WidgetContent;
  nextEventContent: WidgetContent | undefined;
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted" isCentered style={styles.column}>
      {text}
    </AppText>
  );
}

export function HomeScreenSection({ content, nextEventContent }: Props) {
  return (
    <Section title="Home Screen">
      <MediumPreview content={content} />
      <View style={[styles.row, styles.mediumCaption]}>
        <Caption text="Medium" />
      </View>
      <View style={styles.row}>
        <View style={styles.column}>
          <SmallPreview content={content} />
        </View>
        {nextEventContent && (
          <View style={styles.column}>
            <SmallPreview content={nextEventContent} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <Caption text="Small" />
        {nextEventContent && <Caption text="On the next event’s day" />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  column: { flex: 1, maxWidth: '50%' },
  mediumCaption: { marginBottom: SPACING.sm },
});
