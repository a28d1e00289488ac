import type { Tour } from '../tour';
import { TOUR_STARS } from './tourStars';

export const EQUATORIAL_TOURS: readonly Tour[] = [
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
        instruction: 'Look one fist at arm’s length from the Belt for Orion’s reddish shoulder.',
      },
      {
        target: TOUR_STARS.rigel,
        origin: TOUR_STARS.betelgeuse,
        instruction: 'Cross the Belt and go as far again, to his blue-white foot.',
      },
      {
        target: { kind: 'deepSky', id: 'M42' },
        origin: TOUR_STARS.alnilam,
        instruction:
          'A short, faint sword points away from the Belt, on Rigel’s side. Find the fuzzy spot in its middle.',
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
          'A fist and a half at arm’s length past the sting, find eight stars shaped like a teapot.',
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
        instruction: 'Keep going for twice that distance, to brilliant blue-white Vega.',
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
];
