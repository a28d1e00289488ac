import { Dimensions } from 'react-native';

/** Sets the system's text size. */
export function setFontScale(fontScale: number): void {
  const metrics = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
