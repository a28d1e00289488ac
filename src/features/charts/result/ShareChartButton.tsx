import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { RoundButton } from '@/components/RoundButton';
import type { ChartLayers } from '@/core/charts/scene/types';
import { renderSharedChart } from '@/drawing/chart/chartImages';
import { useApp } from '@/hooks/useApp';
import { yieldToEventLoop } from '@/services/scheduling';

import { ALL_LAYERS, isOriginalPhoto } from './LayerToggles';
import type { LoadedOverlay } from './useChartOverlay';

interface Props extends Pick<LoadedOverlay, 'overlay' | 'resources'> {
  image: SkImage;
  layers: ChartLayers;
}

export function ShareChartButton({ overlay, resources, image, layers }: Props) {
  const { recordUsage, services } = useApp();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareChart() {
    setStatus('sharing');
    try {
      // Rendering blocks the thread, so the disabled button is shown first.
      await yieldToEventLoop();
      const sharedLayers = isOriginalPhoto(layers) ? ALL_LAYERS : layers;
      await services.sharing.shareJpeg(renderSharedChart(resources, image, overlay, sharedLayers));
      recordUsage('charts.share');
      setStatus('idle');
    } catch (error) {
      services.logError('Sharing a chart', error);
      setStatus('failed');
    }
  }

  return (
    <>
      <RoundButton icon="share-outline" label="Share" disabled={status === 'sharing'} onPress={shareChart} />
      {status === 'failed' && (
        <Dialog
          title="Couldn’t share this chart"
          message="Your phone may be out of space. Free some up, then try again."
          action={{ label: 'Try again', onPress: shareChart }}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
