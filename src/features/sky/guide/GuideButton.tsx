import { Button } from '@/components/Button';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';

import { isPaidAimTarget } from '../useStartAim';

interface Props {
  object: SkyObjectRef;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  size: 'medium' | 'pill';
  onPress(): void;
}

/** The button that starts Aim, with a lock for a planet without Premium. The Sun has none. */
export function GuideButton({ object, label, accessibleName = label, size, onPress }: Props) {
  const isLocked = useFeatureAccess('planetAim') !== 'granted' && isPaidAimTarget(object);
  const unlockedIcon = size === 'medium' ? 'navigate-outline' : undefined;
  if (object.id === 'sun') return null;
  return (
    <Button
      label={label}
      aria-label={isLocked ? `${accessibleName}, Premium` : accessibleName}
      icon={isLocked ? 'lock-closed' : unlockedIcon}
      variant="secondary"
      size={size}
      onPress={onPress}
    />
  );
}
