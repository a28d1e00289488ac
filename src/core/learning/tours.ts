import type { FixedObjectRef } from '@/core/catalog/skyObject';

import { TOUR_STARS } from './tourStars';

export interface TourStep {
  readonly target: FixedObjectRef;
  /** The star that the hop to `target` starts from. Null if the step has no line to follow. */
  readonly origin: FixedObjectRef | null;
  /** Valid in any orientation of the sky. A fist at arm's length spans 10°. */
  readonly instruction: string;
}

export interface Tour {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly steps: readonly TourStep[];
}

/** The most useful tours for a beginner come first. */
export const TOURS: readonly Tour[] = [
  {
    id: 'dipperToPolaris',
    title: 'Big Dipper to Polaris',
    summary: 'Find north on any clear night.',
    steps: [
      {
        target: { kind: 'constellation', id: 'BigDipper' },
        origin: null,
        instruction: 'Find the Big Dipper: seven bright stars shaped like a ladle.',
      },
      {
        target: TOUR_STARS.merak,
        origin: null,
        instruction: 'Go to the bottom corner of the bowl, farthest from the handle.',
      },
      {
        target: TOUR_STARS.dubhe,
        origin: TOUR_STARS.merak,
        instruction: 'Hop to the lip of the bowl. These two stars are the Pointers.',
      },
      {
        target: TOUR_STARS.polaris,
        origin: TOUR_STARS.dubhe,
        instruction: 'Keep going for five times that gap to reach the North Star.',
      },
    ],
  },
  {
    id: 'arcToArcturus',
    title: 'Arc to Arcturus and Spica',
    summary: 'Follow the Dipper’s handle across the sky.',
    steps: [
      {
        target: { kind: 'constellation', id: 'BigDipper' },
        origin: null,
        instruction: 'Find the Big Dipper: seven bright stars shaped like a ladle.',
      },
      {
        target: TOUR_STARS.alkaid,
        origin: null,
        instruction: 'Follow its curved handle out to the last star.',
      },
      {
        target: TOUR_STARS.arcturus,
        origin: TOUR_STARS.alkaid,
        instruction: 'Continue the curve for three fists at arm’s length, to orange Arcturus.',
      },
      {
        target: TOUR_STARS.spica,
        origin: TOUR_STARS.arcturus,
        instruction: 'Now speed on to blue-white Spica, about as far again.',
      },
    ],
  },
  {
    id: 'beltToSiriusAndPleiades',
    title: 'Orion’s Belt to Sirius and the Pleiades',
    summary: 'Three stars that point both ways.',
    steps: [
      {
        target: { kind: 'constellation', id: 'OrionsBelt' },
        origin: null,
        instruction: 'Find Orion’s Belt: three bright stars in a short row.',
      },
      {
        target: TOUR_STARS.sirius,
        origin: TOUR_STARS.alnitak,
        instruction: 'Follow the Belt for two fists at arm’s length, to the brightest star of the night.',
      },
      {
        target: TOUR_STARS.aldebaran,
        origin: TOUR_STARS.mintaka,
        instruction: 'Now follow the Belt the other way, just as far, to orange Aldebaran.',
      },
      {
        target: { kind: 'deepSky', id: 'M45' },
        origin: TOUR_STARS.aldebaran,
        instruction: 'Carry on for a little more than a fist, to a tiny knot of stars.',
      },
    ],
  },
  {
    id: 'pointersToSouthernCross',
    title: 'The Pointers to the Southern Cross',
    summary: 'Tell the true cross from its look-alikes.',
    steps: [
      {
        target: TOUR_STARS.rigilKentaurus,
        origin: null,
        instruction: 'Find Alpha Centauri, the brighter of two brilliant stars side by side.',
      },
      {
        target: TOUR_STARS.hadar,
        origin: TOUR_STARS.rigilKentaurus,
        instruction: 'Hop to its neighbor Hadar. These two are the Pointers.',
      },
      {
        target: TOUR_STARS.gacrux,
        origin: TOUR_STARS.hadar,
        instruction: 'Keep going for about a fist at arm’s length, to the reddish top of the Cross.',
      },
      {
        target: TOUR_STARS.acrux,
        origin: TOUR_STARS.gacrux,
        instruction: 'Follow the long arm of the Cross to its brightest star.',
      },
    ],
  },
  {
    id: 'summerTriangle',
    title: 'The Summer Triangle',
    summary: 'Three bright stars in three constellations.',
    steps: [
      { target: TOUR_STARS.vega, origin: null, instruction: 'Start at Vega, the brightest corner.' },
      {
        target: TOUR_STARS.deneb,
        origin: TOUR_STARS.vega,
        instruction: 'Go a little over two fists at arm’s length, to the tail of the Swan.',
      },
      {
        target: TOUR_STARS.altair,
        origin: TOUR_STARS.deneb,
        instruction: 'Travel almost four fists to Altair, which has a fainter star on each side.',
      },
    ],
  },
  {
    id: 'meetOrion',
    title: 'Meet Orion',
    summary: 'Two supergiants and a nursery of new stars.',
    steps: [
      {
        target: { kind: 'constellation', id: 'OrionsBelt' },
        origin: null,
        instruction: 'Find Orion’s Belt: three bright stars in a short row.',
      },
      {
        target: TOUR_STARS.betelgeuse,
        origin: TOUR_STARS.alnilam,
        instruction: 'Look one fist at arm’s length from the Belt for his reddish shoulder.',
      },
      {
        target: TOUR_STARS.rigel,
        origin: TOUR_STARS.betelgeuse,
        instruction: 'Cross the Belt and go as far again, to his blue-white foot.',
      },
      {
        target: { kind: 'deepSky', id: 'M42' },
        origin: TOUR_STARS.alnilam,
        instruction: 'A short, faint sword hangs from the Belt. Find the fuzzy spot in its middle.',
      },
    ],
  },
  {
    id: 'scorpionToTeapot',
    title: 'The Scorpion and the Teapot',
    summary: 'Find the way to the center of our galaxy.',
    steps: [
      {
        target: TOUR_STARS.antares,
        origin: null,
        instruction: 'Start at reddish Antares, the heart of the Scorpion.',
      },
      {
        target: TOUR_STARS.shaula,
        origin: TOUR_STARS.antares,
        instruction: 'Follow the long hook of stars to the sting at its tip.',
      },
      {
        target: { kind: 'constellation', id: 'Teapot' },
        origin: TOUR_STARS.shaula,
        instruction:
          'A little over a fist at arm’s length past the sting, find eight stars shaped like a teapot.',
      },
    ],
  },
  {
    id: 'squareToAndromedaGalaxy',
    title: 'Hop to the Andromeda Galaxy',
    summary: 'See 2.5 million light-years with your own eyes.',
    steps: [
      {
        target: { kind: 'constellation', id: 'GreatSquare' },
        origin: null,
        instruction: 'Find the Great Square: four stars around a nearly empty patch.',
      },
      { target: TOUR_STARS.alpheratz, origin: null, instruction: 'Go to its brightest corner.' },
      {
        target: TOUR_STARS.mirach,
        origin: TOUR_STARS.alpheratz,
        instruction: 'Hop two stars along the chain that leads away from the Square.',
      },
      {
        target: { kind: 'deepSky', id: 'M31' },
        origin: TOUR_STARS.mirach,
        instruction: 'Turn toward Cassiopeia and pass two faint stars. Look for an oval smudge.',
      },
    ],
  },
  {
    id: 'crossToSouth',
    title: 'Find south with the Cross',
    summary: 'There is no bright South Star, so use this trick.',
    steps: [
      {
        target: TOUR_STARS.gacrux,
        origin: null,
        instruction: 'Start at reddish Gacrux, the top of the Southern Cross.',
      },
      {
        target: TOUR_STARS.acrux,
        origin: TOUR_STARS.gacrux,
        instruction: 'Follow the long arm of the Cross to its foot.',
      },
      {
        target: TOUR_STARS.achernar,
        origin: TOUR_STARS.acrux,
        instruction: 'Go on for six fists at arm’s length to Achernar. South is below the halfway point.',
      },
    ],
  },
  {
    id: 'dipperToLeo',
    title: 'Big Dipper to the Lion',
    summary: 'A leak in the Dipper would drip on Leo.',
    steps: [
      {
        target: { kind: 'constellation', id: 'BigDipper' },
        origin: null,
        instruction: 'Find the Big Dipper: seven bright stars shaped like a ladle.',
      },
      {
        target: TOUR_STARS.regulus,
        origin: TOUR_STARS.phecda,
        instruction:
          'Follow the handle side of the bowl out through its base, nearly five fists at arm’s length.',
      },
      {
        target: { kind: 'constellation', id: 'Sickle' },
        origin: TOUR_STARS.regulus,
        instruction: 'Trace the backward question mark that starts at Regulus. It is the Lion’s mane.',
      },
      {
        target: TOUR_STARS.denebola,
        origin: TOUR_STARS.regulus,
        instruction: 'Go along the Lion’s body, two and a half fists, to its tail.',
      },
    ],
  },
  {
    id: 'orionToTwins',
    title: 'Orion to the Twins',
    summary: 'Draw one long line to Castor and Pollux.',
    steps: [
      { target: TOUR_STARS.rigel, origin: null, instruction: 'Start at blue-white Rigel, Orion’s foot.' },
      {
        target: TOUR_STARS.betelgeuse,
        origin: TOUR_STARS.rigel,
        instruction: 'Go through the Belt to his reddish shoulder.',
      },
      {
        target: TOUR_STARS.pollux,
        origin: TOUR_STARS.betelgeuse,
        instruction: 'Keep going for three fists at arm’s length, to the brighter of a pair.',
      },
      { target: TOUR_STARS.castor, origin: TOUR_STARS.pollux, instruction: 'Hop to the other twin, Castor.' },
    ],
  },
  {
    id: 'siriusToCanopus',
    title: 'Sirius, Canopus and Achernar',
    summary: 'Link three beacons of the southern sky.',
    steps: [
      {
        target: TOUR_STARS.sirius,
        origin: null,
        instruction: 'Start at Sirius, the brightest star of the night.',
      },
      {
        target: TOUR_STARS.canopus,
        origin: TOUR_STARS.sirius,
        instruction: 'Go south for three and a half fists at arm’s length, to the second-brightest.',
      },
      {
        target: TOUR_STARS.achernar,
        origin: TOUR_STARS.canopus,
        instruction: 'Four fists away, find the bright, lonely star at the end of the River.',
      },
    ],
  },
  {
    id: 'cassiopeiaToPolaris',
    title: 'Cassiopeia to Polaris',
    summary: 'Find north when the Big Dipper is low.',
    steps: [
      {
        target: { kind: 'constellation', id: 'Cas' },
        origin: null,
        instruction: 'Find Cassiopeia: five stars shaped like a W or an M.',
      },
      {
        target: TOUR_STARS.polaris,
        origin: TOUR_STARS.navi,
        instruction: 'Go out from the open side of the W for three fists at arm’s length.',
      },
      {
        target: TOUR_STARS.kochab,
        origin: TOUR_STARS.polaris,
        instruction: 'Continue for a fist and a half, to the bowl of the Little Dipper.',
      },
    ],
  },
  {
    id: 'cassiopeiaToCapella',
    title: 'Along the Milky Way to Capella',
    summary: 'From the Queen, past the Hero, to the Charioteer.',
    steps: [
      {
        target: { kind: 'constellation', id: 'Cas' },
        origin: null,
        instruction: 'Find Cassiopeia: five stars shaped like a W or an M.',
      },
      {
        target: TOUR_STARS.mirfak,
        origin: TOUR_STARS.ruchbah,
        instruction: 'From the shallow dip of the W, go two fists at arm’s length to the heart of Perseus.',
      },
      {
        target: TOUR_STARS.capella,
        origin: TOUR_STARS.mirfak,
        instruction: 'Go two more fists to brilliant, golden Capella.',
      },
    ],
  },
  {
    id: 'arcturusToVega',
    title: 'Arcturus, the Crown and Vega',
    summary: 'Find a jewel between two bright stars.',
    steps: [
      { target: TOUR_STARS.arcturus, origin: null, instruction: 'Start at bright orange Arcturus.' },
      {
        target: TOUR_STARS.alphecca,
        origin: TOUR_STARS.arcturus,
        instruction: 'Go two fists at arm’s length to the brightest star in a small half circle.',
      },
      {
        target: TOUR_STARS.vega,
        origin: TOUR_STARS.alphecca,
        instruction: 'Keep going twice as far again, to brilliant blue-white Vega.',
      },
    ],
  },
  {
    id: 'squareToFomalhaut',
    title: 'The Great Square to Fomalhaut',
    summary: 'Reach the loneliest bright star.',
    steps: [
      {
        target: { kind: 'constellation', id: 'GreatSquare' },
        origin: null,
        instruction: 'Find the Great Square: four stars around a nearly empty patch.',
      },
      { target: TOUR_STARS.scheat, origin: null, instruction: 'Go to the corner with an orange tint.' },
      {
        target: TOUR_STARS.markab,
        origin: TOUR_STARS.scheat,
        instruction: 'Follow the Square’s western side to the next corner.',
      },
      {
        target: TOUR_STARS.fomalhaut,
        origin: TOUR_STARS.markab,
        instruction: 'Keep going for four and a half fists at arm’s length, to a bright star on its own.',
      },
    ],
  },
  {
    id: 'southernBirds',
    title: 'The southern birds',
    summary: 'Hop from the Fish to the Crane and the Peacock.',
    steps: [
      {
        target: TOUR_STARS.fomalhaut,
        origin: null,
        instruction: 'Start at Fomalhaut, a bright star on its own.',
      },
      {
        target: TOUR_STARS.alnair,
        origin: TOUR_STARS.fomalhaut,
        instruction: 'Go two fists at arm’s length, to the whiter of the Crane’s two bright stars.',
      },
      {
        target: TOUR_STARS.peacock,
        origin: TOUR_STARS.alnair,
        instruction: 'Continue almost as far again, to the star called Peacock.',
      },
    ],
  },
];
