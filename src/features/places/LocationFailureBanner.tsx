import { useEffect, useEffectEvent, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useApp } from '@/hooks/useApp';
import type { LocationFailure } from '@/services/location';

const FAILURE_TEXTS: Record<LocationFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location access is off',
    message: 'Search for your town instead, or allow Starwend to use your location in Settings.',
  },
  disabled: {
    title: 'Location is switched off',
    message: 'Search for your town instead, or turn on location in your phone’s settings.',
  },
  noFix: {
    title: 'Couldn’t find your location',
    message: 'Search for your town instead, or try again under open sky.',
  },
};

interface Props {
  failure: LocationFailure;
  /** Also called once when the user returns from the system settings. */
  onRetry(): void;
}

export function LocationFailureBanner({ failure, onRetry }: Props) {
  const { lifecycle, links, logError } = useApp().services;
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const handleReturn = useEffectEvent(() => {
    setHasOpenedSettings(false);
    onRetry();
  });

  useEffect(() => {
    if (!hasOpenedSettings) return;
    return lifecycle.subscribeToForeground((isInForeground) => {
      if (isInForeground) handleReturn();
    });
  }, [hasOpenedSettings, lifecycle]);

  function openSettings() {
    setHasOpenedSettings(true);
    links.openSystemSettings().catch((error) => logError('Opening the system settings', error));
  }

  const action =
    failure === 'denied'
      ? { label: 'Open settings', onPress: openSettings }
      : { label: 'Try again', onPress: onRetry };
  return <Banner icon="location-outline" tone="warning" action={action} {...FAILURE_TEXTS[failure]} />;
}
