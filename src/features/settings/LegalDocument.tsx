import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SPACING } from '@/theme/tokens';

export interface LegalText {
  readonly title: string;
  readonly summary: string;
  readonly sections: readonly { icon: IconName; heading: string; paragraphs: readonly string[] }[];
}

export function LegalDocument({ title, summary, sections }: LegalText) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <AppText variant="largeBody">{summary}</AppText>
      <View style={styles.sections}>
        {sections.map(({ icon, heading, paragraphs }) => (
          <Card key={heading} style={styles.section}>
            <View style={styles.headingRow}>
              <IconBadge name={icon} />
              <AppText role="heading" variant="heading" style={styles.heading}>
                {heading}
              </AppText>
            </View>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} tone="secondary">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  section: { gap: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1 },
});
