import { View } from 'react-native';

import { BodyImage } from '@/components/BodyImage';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { computeMoonPhase, createMoonGlyph } from '@/core/astronomy/moonPhase';
import type { FixedObjectRef, SkyObjectRef } from '@/core/catalog/skyObject';
import { useAppStore } from '@/hooks/useApp';
import { useSkyTables } from '@/hooks/useSkyTables';

const DEFAULT_SIZE = 36;
const NORTHERN_OBSERVER = { latitudeDeg: 90, longitudeDeg: 0 };

const KIND_ICONS: Record<FixedObjectRef['kind'], IconName> = {
  star: 'star-outline',
  constellation: 'analytics-outline',
  deepSky: 'sparkles-outline',
};

interface Props {
  object: SkyObjectRef;
  size?: number;
  /** The time of the Moon's phase. Defaults to now. */
  timeMs?: number;
}

/** A picture of the Sun, the Moon or a planet, or an icon for the kind of any other object. */
export function ObjectImage({ object, size = DEFAULT_SIZE, timeMs }: Props) {
  if (object.kind !== 'body') return <IconBadge name={KIND_ICONS[object.kind]} size={size} />;
  if (object.id === 'moon') return <MoonImage size={size} timeMs={timeMs} />;
  return <BodyImage glyph={{ bodyId: object.id }} size={size} />;
}

function MoonImage({ size, timeMs }: { size: number; timeMs?: number }) {
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const tables = useSkyTables(useAppStore('environment', ({ nowMs }) => timeMs ?? nowMs)).value;
  if (!tables) return <View style={{ width: size, height: size }} />;

  const phase = computeMoonPhase(tables.ephemeris, tables.timeMs);
  return <BodyImage glyph={createMoonGlyph(phase, ownPlace ?? NORTHERN_OBSERVER)} size={size} />;
}
