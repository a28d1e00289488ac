import type { ComponentProps } from 'react';

import { Button } from '@/components/Button';
import { useStartAim } from '@/features/sky/useStartAim';

export function MoonAimButton(buttonProps: Pick<ComponentProps<typeof Button>, 'style' | 'variant'>) {
  const startAim = useStartAim();
  return (
    <Button
      label="Aim at the Moon"
      icon="navigate-outline"
      onPress={() => startAim({ kind: 'body', id: 'moon' })}
      {...buttonProps}
    />
  );
}
