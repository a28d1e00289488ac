export const PLANET_IDS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune'] as const;
export const BODY_IDS = ['sun', 'moon', ...PLANET_IDS] as const;

export type PlanetId = (typeof PLANET_IDS)[number];
export type BodyId = (typeof BODY_IDS)[number];

export const BODY_NAMES: Record<BodyId, string> = {
  sun: 'Sun',
  moon: 'Moon',
  mercury: 'Mercury',
  venus: 'Venus',
  mars: 'Mars',
  jupiter: 'Jupiter',
  saturn: 'Saturn',
  uranus: 'Uranus',
  neptune: 'Neptune',
};

export function isPlanet(bodyId: BodyId): bodyId is PlanetId {
  return bodyId !== 'sun' && bodyId !== 'moon';
}
