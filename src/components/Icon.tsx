import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'accent' }: Props) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
