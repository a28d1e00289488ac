import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { getBackendUrl } from '@dev/backendUrl';
import { createSimulation } from '@dev/simulation';

export async function loadBrowserApp() {
  // Skia's module reads CanvasKit when it is evaluated, so everything that uses Skia is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { createBrowserServices } = await import('./browserServices');
  const { DevelopmentApp } = await import('@dev/DevelopmentApp');

  const backendUrl = getBackendUrl(window.location.hostname);
  const simulation = createSimulation(createBrowserServices(backendUrl));
  simulation.applyScenario(window.initialScenario ?? {});
  window.applyScenario = simulation.applyScenario;
  return (
    <DevelopmentApp simulation={simulation} backendUrl={backendUrl} hasPanel={!window.initialScenario} />
  );
}
