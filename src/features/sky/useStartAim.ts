import { isPlanet } from '@/core/astronomy/bodies';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useAccessGate } from '@/features/paywall/useAccessGate';
import { useApp } from '@/hooks/useApp';

import { useOpenSky } from './useOpenSky';

interface Options {
  /** Aims at where the object is at a previewed time. The preview of another place ends in any case. */
  readonly keepsPreviewTime?: boolean;
}

export function isPaidAimTarget(object: SkyObjectRef): boolean {
  return object.kind === 'body' && isPlanet(object.id);
}

/** Returns a function that ends any preview and starts Aim on the Sky tab. It ignores the Sun. */
export function useStartAim({ keepsPreviewTime = false }: Options = {}): (object: SkyObjectRef) => void {
  const { stores, recordUsage } = useApp();
  const requestAccess = useAccessGate();
  const openSky = useOpenSky();

  function startAim(object: SkyObjectRef) {
    const { returnToOwnSky, startGuide } = stores.sky.getState();
    returnToOwnSky({ keepsPreviewTime });
    startGuide({ kind: 'aim', object });
    recordUsage('sky.aim');
    openSky();
  }

  return (object) => {
    if (isPaidAimTarget(object)) requestAccess('planetAim', () => startAim(object));
    else if (object.id !== 'sun') startAim(object);
  };
}
