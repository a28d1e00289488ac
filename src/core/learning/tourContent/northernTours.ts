import type { Tour } from '../tour';
import { TOUR_STARS } from './tourStars';

export const NORTHERN_TOURS: readonly Tour[] = [
  {
    id: 'dipperToPolaris',
    title: 'Big Dipper to Polaris',
    summary: 'Let two stars show you north.',
    steps: [
      {
        target: { kind: 'constellation', id: 'BigDipper' },
        origin: null,
        instruction: 'Find the Big Dipper: seven bright stars shaped like a ladle.',
      },
      {
        target: TOUR_STARS.merak,
        origin: null,
        instruction: 'Go to the base of the bowl, at the corner farthest from the handle.',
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
          'Follow the handle side of the bowl out through its base, four and a half fists at arm’s length.',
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
];
