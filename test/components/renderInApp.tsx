import * as skia from '@shopify/react-native-skia';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { createSharedDrawing } from '@/drawing/sharedDrawing';
import { AppContext } from '@/hooks/useApp';
import { createAppModel } from '@/state/appModel';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

/** Renders `element` with the app's services and stores, but without its screens. */
export async function renderInApp(element: ReactElement): Promise<FakeServices> {
  const services = createFakeServices();
  const app = {
    ...(await createAppModel(services)),
    drawing: createSharedDrawing(skia, services.readAssetBytes),
  };
  await services.loadFonts();
  render(element, {
    wrapper: ({ children }: { children: ReactNode }) => <AppContext value={app}>{children}</AppContext>,
  });
  return services;
}
