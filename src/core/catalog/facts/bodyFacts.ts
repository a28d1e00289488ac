import type { BodyId } from '@/core/astronomy/bodies';

export const BODY_FACTS: Record<BodyId, { kindLine: string; subtitle: string; facts: string }> = {
  sun: {
    kindLine: 'Star',
    subtitle: 'Our own star',
    facts:
      'Sunlight takes just over eight minutes to reach you. Never look at the Sun directly, least of all through binoculars or a telescope.',
  },
  moon: {
    kindLine: 'Natural satellite',
    subtitle: 'Our nearest neighbor in space',
    facts:
      'The dark patches are plains of ancient lava. Craters stand out best in binoculars along the line between lunar day and night, where shadows are longest.',
  },
  mercury: {
    kindLine: 'Rocky planet',
    subtitle: 'Closest planet to the Sun',
    facts:
      'The smallest planet races around the Sun in just 88 days. It never strays far from the Sun’s glare, so catch it low in the twilight after sunset or before sunrise.',
  },
  venus: {
    kindLine: 'Rocky planet',
    subtitle: 'The Morning and Evening Star',
    facts:
      'Wrapped in reflective clouds, Venus outshines everything in the night sky but the Moon. Under those clouds it is the hottest planet, hot enough to melt lead.',
  },
  mars: {
    kindLine: 'Rocky planet',
    subtitle: 'The Red Planet',
    facts:
      'Rusty dust gives Mars its orange glow. It brightens dramatically about every 26 months, when Earth overtakes it.',
  },
  jupiter: {
    kindLine: 'Gas giant planet',
    subtitle: 'Largest planet in the Solar System',
    facts:
      'Eleven Earths would fit side by side across Jupiter. Hold binoculars steady and you can see up to four of its moons, the same ones Galileo found in 1610.',
  },
  saturn: {
    kindLine: 'Gas giant planet',
    subtitle: 'The ringed planet',
    facts:
      'To the eye Saturn is a steady, pale gold point. Even a small telescope shows its rings, which are made of countless pieces of ice.',
  },
  uranus: {
    kindLine: 'Ice giant planet',
    subtitle: 'Seventh planet from the Sun',
    facts:
      'Uranus was the first planet discovered with a telescope, in 1781. It spins tipped on its side and takes 84 years to circle the Sun.',
  },
  neptune: {
    kindLine: 'Ice giant planet',
    subtitle: 'Farthest planet from the Sun',
    facts:
      'Neptune was found in 1846, after mathematics predicted where to look. Its light takes about four hours to reach you.',
  },
};
