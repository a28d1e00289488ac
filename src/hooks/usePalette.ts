import { getPalette, type Palette } from '@/theme/palette';

import { useAppStore } from './useApp';

export function useNightMode(): boolean {
  return useAppStore('settings', (settings) => settings.nightMode);
}

export function usePalette(): Palette {
  return getPalette(useNightMode());
}
