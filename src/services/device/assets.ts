import Ionicons from '@expo/vector-icons/Ionicons';
import { Cinzel_500Medium } from '@expo-google-fonts/cinzel/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

import { FONT_NAMES, type FontName, getFontAssetPath } from '@/data/assets';

const FONT_MODULES: Record<FontName, number> = {
  Cinzel_500Medium,
  Inter_400Regular,
  Inter_600SemiBold,
  PlayfairDisplay_600SemiBold,
};

const requireAssetModule = require.context('../../../assets', true, /^\.\/(data|textures)\//);

/** Returns the bundled file at an `assetPath` of `ReadAssetBytes`. */
export function getBundledAsset(assetPath: string): Asset {
  const fontName = FONT_NAMES.find((name) => getFontAssetPath(name) === assetPath);
  return Asset.fromModule(fontName ? FONT_MODULES[fontName] : requireAssetModule(`./${assetPath}`));
}

export function loadFonts(): Promise<void> {
  return loadAsync({ ...FONT_MODULES, ...Ionicons.font });
}
