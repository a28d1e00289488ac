import { createRequire } from 'node:module';

import type { SkiaModule } from '@/drawing/skiaModule';

/** Returns Skia's API on CanvasKit, which draws on the CPU in Node. */
export async function loadHeadlessSkia(): Promise<SkiaModule> {
  const requireModule = createRequire(__filename);
  await requireModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = requireModule('@shopify/react-native-skia/lib/commonjs/headless');
  return { ...headless, ...headless.getSkiaExports() };
}
