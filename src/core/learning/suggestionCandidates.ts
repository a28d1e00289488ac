import type { SkyObjectRef } from '@/core/catalog/skyObject';

export interface SuggestionCandidate {
  readonly object: SkyObjectRef;
  /** How rewarding the object is for a beginner, from 0 to 10. Model-labelled. */
  readonly baseScore: number;
  readonly reason: string;
}

export const SUGGESTION_CANDIDATES: readonly SuggestionCandidate[] = [
  {
    object: { kind: 'body', id: 'moon' },
    baseScore: 10,
    reason: 'Its dark patches are plains of ancient lava.',
  },
  {
    object: { kind: 'body', id: 'venus' },
    baseScore: 10,
    reason: 'The brightest planet, far outshining every star.',
  },
  {
    object: { kind: 'body', id: 'jupiter' },
    baseScore: 9.5,
    reason: 'The giant planet shines with a bright, steady light.',
  },
  {
    object: { kind: 'body', id: 'saturn' },
    baseScore: 8.5,
    reason: 'The ringed planet looks like a calm, pale gold star.',
  },
  { object: { kind: 'body', id: 'mars' }, baseScore: 8.5, reason: 'Look for its steady, rusty orange glow.' },
  {
    object: { kind: 'body', id: 'mercury' },
    baseScore: 8,
    reason: 'A planet few people ever spot. You need a clear horizon.',
  },
  {
    object: { kind: 'deepSky', id: 'M45' },
    baseScore: 8.5,
    reason: 'A tiny knot of young stars. How many can you count?',
  },
  {
    object: { kind: 'deepSky', id: 'M31' },
    baseScore: 8.5,
    reason: 'A faint smudge of light that is 2.5 million years old.',
  },
  {
    object: { kind: 'deepSky', id: 'LMC' },
    baseScore: 8.5,
    reason: 'A whole galaxy that looks like a small cloud.',
  },
  {
    object: { kind: 'deepSky', id: 'M42' },
    baseScore: 7,
    reason: 'The fuzzy spot in Orion’s sword, where stars are born.',
  },
  {
    object: { kind: 'deepSky', id: 'NGC5139' },
    baseScore: 7,
    reason: 'Ten million stars that look like one fuzzy dot.',
  },
  {
    object: { kind: 'deepSky', id: 'NGC3372' },
    baseScore: 6.5,
    reason: 'A glowing knot in the southern Milky Way.',
  },
  {
    object: { kind: 'deepSky', id: 'NGC869' },
    baseScore: 6,
    reason: 'Two star clusters that blend into one hazy patch.',
  },
  {
    object: { kind: 'deepSky', id: 'M44' },
    baseScore: 6,
    reason: 'A swarm of stars that looks like a little mist.',
  },
  {
    object: { kind: 'deepSky', id: 'M7' },
    baseScore: 6,
    reason: 'A misty patch of stars beside the Scorpion’s sting.',
  },
  {
    object: { kind: 'deepSky', id: 'Mel111' },
    baseScore: 5.5,
    reason: 'A delicate sprinkle of stars that only dark skies show.',
  },
  {
    object: { kind: 'constellation', id: 'Ori' },
    baseScore: 8.5,
    reason: 'The Hunter, with three stars in a row for his belt.',
  },
  {
    object: { kind: 'constellation', id: 'Cru' },
    baseScore: 8.5,
    reason: 'The Southern Cross: small, bright and famous.',
  },
  {
    object: { kind: 'constellation', id: 'Sco' },
    baseScore: 8,
    reason: 'A red heart and a hooked tail, just like a scorpion.',
  },
  {
    object: { kind: 'constellation', id: 'BigDipper' },
    baseScore: 7.5,
    reason: 'Seven stars that show you the way to the North Star.',
  },
  {
    object: { kind: 'constellation', id: 'SummerTriangle' },
    baseScore: 7.5,
    reason: 'Three bright stars that shine through even in a city.',
  },
  {
    object: { kind: 'constellation', id: 'Cas' },
    baseScore: 6.5,
    reason: 'Five stars in the shape of a W or an M.',
  },
  {
    object: { kind: 'constellation', id: 'Leo' },
    baseScore: 6.5,
    reason: 'A crouching lion with a question mark for a mane.',
  },
  {
    object: { kind: 'constellation', id: 'Teapot' },
    baseScore: 6.5,
    reason: 'Its spout points to the center of our galaxy.',
  },
  {
    object: { kind: 'constellation', id: 'Gem' },
    baseScore: 6,
    reason: 'The Twins, with bright Castor and Pollux side by side.',
  },
  {
    object: { kind: 'constellation', id: 'GreatSquare' },
    baseScore: 6,
    reason: 'A giant square that forms the body of the winged horse.',
  },
  {
    object: { kind: 'constellation', id: 'Cyg' },
    baseScore: 5.5,
    reason: 'A swan flying along the Milky Way.',
  },
  {
    object: { kind: 'constellation', id: 'Gru' },
    baseScore: 4.5,
    reason: 'A long-necked crane with one blue star and one red.',
  },
  { object: { kind: 'star', id: 32349 }, baseScore: 7.5, reason: 'The brightest star in the night sky.' },
  {
    object: { kind: 'star', id: 71683 },
    baseScore: 7,
    reason: 'Alpha Centauri, the nearest star system to our own.',
  },
  {
    object: { kind: 'star', id: 30438 },
    baseScore: 6.5,
    reason: 'The second-brightest star in the night sky.',
  },
  {
    object: { kind: 'star', id: 69673 },
    baseScore: 6.5,
    reason: 'An orange giant, and the brightest star of the northern sky.',
  },
  {
    object: { kind: 'star', id: 91262 },
    baseScore: 6.5,
    reason: 'A brilliant blue-white star only 25 light-years away.',
  },
  {
    object: { kind: 'star', id: 27989 },
    baseScore: 6,
    reason: 'A supergiant whose reddish color you can see.',
  },
  { object: { kind: 'star', id: 80763 }, baseScore: 6, reason: 'The red heart of the Scorpion.' },
  {
    object: { kind: 'star', id: 24608 },
    baseScore: 6,
    reason: 'Two golden giants that shine as one bright star.',
  },
  {
    object: { kind: 'star', id: 11767 },
    baseScore: 6,
    reason: 'The North Star, which stays put while the sky turns.',
  },
  { object: { kind: 'star', id: 21421 }, baseScore: 5, reason: 'The orange eye of the Bull.' },
  {
    object: { kind: 'star', id: 65474 },
    baseScore: 5,
    reason: 'A hot, blue-white star in the hand of the Maiden.',
  },
  {
    object: { kind: 'star', id: 97649 },
    baseScore: 5,
    reason: 'A near neighbor, with a fainter star on each side.',
  },
  {
    object: { kind: 'star', id: 113368 },
    baseScore: 5,
    reason: 'A bright star all alone in a dim part of the sky.',
  },
  {
    object: { kind: 'star', id: 7588 },
    baseScore: 5,
    reason: 'The blue-white star at the end of the River.',
  },
  { object: { kind: 'star', id: 49669 }, baseScore: 4.5, reason: 'The bright heart of the Lion.' },
  {
    object: { kind: 'star', id: 37279 },
    baseScore: 4.5,
    reason: 'The Little Dog’s star, just 11 light-years away.',
  },
];
