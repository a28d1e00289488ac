interface AsterismDefinition {
  id: string;
  name: string;
  meaning: string;
}

/** The IDs are those of the source's `asterisms.json`, which supplies the lines. */
export const DIPPERS: AsterismDefinition[] = [
  { id: 'BigDipper', name: 'Big Dipper', meaning: 'Part of Ursa Major' },
  { id: 'LittleDipper', name: 'Little Dipper', meaning: 'Part of Ursa Minor' },
];

/** Model-compiled. Each polyline lists HIP IDs. */
export const EXTRA_ASTERISMS: (AsterismDefinition & { polylines: number[][] })[] = [
  { id: 'OrionsBelt', name: 'Orion’s Belt', meaning: 'Part of Orion', polylines: [[26727, 26311, 25930]] },
  {
    id: 'SummerTriangle',
    name: 'Summer Triangle',
    meaning: 'Vega, Deneb and Altair',
    polylines: [[91262, 102098, 97649, 91262]],
  },
  {
    id: 'WinterTriangle',
    name: 'Winter Triangle',
    meaning: 'Sirius, Procyon and Betelgeuse',
    polylines: [[32349, 37279, 27989, 32349]],
  },
  {
    id: 'WinterHexagon',
    name: 'Winter Hexagon',
    meaning: 'Six bright stars in six constellations',
    polylines: [[32349, 37279, 37826, 24608, 21421, 24436, 32349]],
  },
  {
    id: 'GreatSquare',
    name: 'Great Square of Pegasus',
    meaning: 'Part of Pegasus and Andromeda',
    polylines: [[677, 113881, 113963, 1067, 677]],
  },
  {
    id: 'Teapot',
    name: 'Teapot',
    meaning: 'Part of Sagittarius',
    polylines: [
      [89931, 88635, 90185, 93506, 93864, 92855, 92041, 90496, 89931],
      [90185, 89931, 92041, 93506],
    ],
  },
  {
    id: 'NorthernCross',
    name: 'Northern Cross',
    meaning: 'Part of Cygnus',
    polylines: [
      [102098, 100453, 95947],
      [102488, 100453, 97165],
    ],
  },
  {
    id: 'Sickle',
    name: 'Sickle',
    meaning: 'Part of Leo',
    polylines: [[49669, 49583, 50583, 50335, 48455, 47908]],
  },
  {
    id: 'Keystone',
    name: 'Keystone',
    meaning: 'Part of Hercules',
    polylines: [[81693, 81833, 84380, 83207, 81693]],
  },
  {
    id: 'SouthernPointers',
    name: 'Southern Pointers',
    meaning: 'Part of Centaurus',
    polylines: [[71683, 68702]],
  },
  {
    id: 'FalseCross',
    name: 'False Cross',
    meaning: 'Part of Carina and Vela',
    polylines: [
      [45941, 41037],
      [42913, 45556],
    ],
  },
];
