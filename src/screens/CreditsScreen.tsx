import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { CreditRow } from '@/features/settings/credits/CreditRow';
import { CREDIT_SECTIONS } from '@/features/settings/credits/creditSections';

export function CreditsScreen() {
  return (
    <Screen header={<StackHeader title="Credits" />}>
      <AppText variant="largeBody">
        Starwend is built on work that others have shared. Our thanks to all of them.
      </AppText>
      {CREDIT_SECTIONS.map(({ title, credits, footnote }) => (
        <Section key={title} title={title} footnote={footnote}>
          <RowGroup>
            {credits.map((credit) => (
              <CreditRow key={credit.source} {...credit} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
