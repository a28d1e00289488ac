export interface BortleDescription {
  /** Such as "Suburban sky". */
  readonly name: string;
  /** One sentence on what a beginner sees on a clear, moonless night. */
  readonly meaning: string;
}

const BORTLE_DESCRIPTIONS: readonly BortleDescription[] = [
  {
    name: 'Pristine dark sky',
    meaning: 'As dark as it gets: the Milky Way blazes among thousands of stars.',
  },
  {
    name: 'Very dark sky',
    meaning: 'The Milky Way is bright and full of detail, with almost no glow from towns.',
  },
  { name: 'Rural sky', meaning: 'The Milky Way stands out clearly, with a little glow on the horizon.' },
  {
    name: 'Semi-rural sky',
    meaning: 'The Milky Way is easy to see overhead, but towns light up the horizon.',
  },
  { name: 'Suburban sky', meaning: 'Hundreds of stars show, and the Milky Way is faint at best.' },
  {
    name: 'Bright suburban sky',
    meaning: 'The main constellations are clear, but the Milky Way is all but lost.',
  },
  { name: 'City-edge sky', meaning: 'Bright constellations show against a gray sky, with no Milky Way.' },
  { name: 'City sky', meaning: 'You can see the Moon, the planets and a few dozen bright stars.' },
  { name: 'Inner-city sky', meaning: 'Only the Moon, the planets and the very brightest stars get through.' },
];

/** Throws a `RangeError` unless `bortle` is an integer from 1 to 9. */
export function describeBortleClass(bortle: number): BortleDescription {
  const description = BORTLE_DESCRIPTIONS[bortle - 1];
  if (!description) throw new RangeError(`bortle must be an integer in [1, 9], received ${bortle}`);
  return description;
}
