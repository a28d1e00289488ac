import { useMemo } from 'react';

import { AppText } from '@/components/AppText';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { listAimNotices } from '@/core/pointing/aimText';

import { AimReadout } from './AimReadout';
import { GuideCard } from './GuideCard';
import { useSkyView } from '../map/skyViewContext';

export function AimCard({ target }: { target: SkyObjectRef }) {
  const { sky } = useSkyView();
  const notices = useMemo(() => listAimNotices(sky, target), [sky, target]);
  return (
    <GuideCard
      closeLabel="Stop guiding"
      object={target}
      header={<AimReadout target={target} introduction={notices.map(({ text }) => text).join(' ')} />}
    >
      {notices.length > 0 &&
        notices.map(({ text, isWarning }) => (
          <AppText key={text} variant="secondary" tone={isWarning ? 'warning' : 'information'}>
            {text}
          </AppText>
        ))}
    </GuideCard>
  );
}
