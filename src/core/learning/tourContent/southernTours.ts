import type { Tour } from '../tour';
import { TOUR_STARS } from './tourStars';

export const SOUTHERN_TOURS: readonly Tour[] = [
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
