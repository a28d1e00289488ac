import type { BodyId } from '@/core/astronomy/bodies';

import type { HexColor } from './skyStyleTypes';

interface BodyColors {
  readonly surface: HexColor;
  /** The bands of a planet, the limb of the Sun, or the Moon inside the Earth's umbra. */
  readonly detail: HexColor;
  /** Its alpha is the glow's strength. */
  readonly glow: HexColor;
}

export const BODY_COLORS: Readonly<Record<BodyId, BodyColors>> = {
  sun: { surface: '#FFFDF0', detail: '#FFC95C', glow: '#FFE9B8F0' },
  moon: { surface: '#FFFBF0', detail: '#C2502A', glow: '#CBD8F566' },
  mercury: { surface: '#DAD4CB', detail: '#B5ADA3', glow: '#D8D4D047' },
  venus: { surface: '#FFFBE8', detail: '#FAECC4', glow: '#FFF4D28C' },
  mars: { surface: '#F79463', detail: '#C8623F', glow: '#FF8A5C66' },
  jupiter: { surface: '#FBEBCF', detail: '#C99262', glow: '#FFE0B066' },
  saturn: { surface: '#F2DCA6', detail: '#D8B878', glow: '#F0D49059' },
  uranus: { surface: '#A9E0E4', detail: '#9BD3DC', glow: '#A9E0E433' },
  neptune: { surface: '#7298F5', detail: '#5A7FE0', glow: '#7298F533' },
};
