import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export function Divider() {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.cardBorder }} />;
}
