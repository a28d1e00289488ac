import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

import type { Credit } from './credit';

/** A source with its licence. If the licence has a notice, the row opens it. */
export function CreditRow({ source, usage, license, notice }: Credit) {
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const subtitle = (
    <>
      {`${usage}\n`}
      <AppText variant="secondary" tone={notice ? 'accent' : 'secondary'}>
        {license}
      </AppText>
    </>
  );
  return (
    <>
      <Row title={source} subtitle={subtitle} onPress={notice && (() => setIsNoticeOpen(true))} />
      {notice && isNoticeOpen && (
        <Sheet title={source} overline={license} onClose={() => setIsNoticeOpen(false)}>
          <AppText variant="secondary" tone="secondary">
            {notice.join('\n\n')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
