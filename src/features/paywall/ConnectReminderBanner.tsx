import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { describeConnectReminder } from '@/core/entitlements/statusText';
import { useAppStore } from '@/hooks/useApp';

/** Asks a Premium user to go online, from day 5 to day 7 without a store check. Otherwise it renders nothing. */
export function ConnectReminderBanner() {
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const message = useAppStore('entitlement', (entitlement) => describeConnectReminder(entitlement, nowMs));
  return message === null ? null : <DismissibleReminder message={message} />;
}

/** A successful check unmounts it, so a dismissal does not hide the reminder of a later offline period. */
function DismissibleReminder({ message }: { message: string }) {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      message={message}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
