import { describeSkyObject } from '@/core/catalog/description';
import type { SkyObjectRef } from '@/core/catalog/skyObject';

import type { ChartObject, ChartOverlay } from './chartOverlay';
import { MIN_VISIBLE_COVERAGE } from './chartProjection';
import { rankConstellations } from './chartTitle';

/** A row of "In this photo". */
export interface ChartEntry {
  readonly object: SkyObjectRef;
  readonly title: string;
  readonly subtitle: string;
}

export interface ChartContents {
  /** Bright bodies, the brightest named stars, deep-sky objects, and then bodies that may not be visible. */
  readonly objects: readonly ChartEntry[];
  /** The most prominent first. */
  readonly constellations: readonly ChartEntry[];
}

const MAX_STAR_COUNT = 8;
/** Uranus and Neptune are fainter. */
const MAX_BRIGHT_BODY_MAGNITUDE = 5;

const isInOpenSky = ({ coverage }: ChartObject) => coverage >= MIN_VISIBLE_COVERAGE;

export function listChartContents({
  catalog,
  fit,
  figures,
  bodies,
  stars,
  deepSkyObjects,
}: ChartOverlay): ChartContents {
  function createEntry({ object }: Pick<ChartObject, 'object'>): ChartEntry {
    const { title, subtitle } = describeSkyObject(catalog, object);
    return { object, title, subtitle };
  }

  function createUncertainEntry(body: ChartObject): ChartEntry {
    const subtitle = isInOpenSky(body) ? 'May be too faint to show' : 'May be hidden from view';
    return { ...createEntry(body), subtitle };
  }

  const brightBodies = bodies.filter(
    (body) => isInOpenSky(body) && body.magnitude <= MAX_BRIGHT_BODY_MAGNITUDE,
  );
  const namedStars = stars.filter((star) => star.name !== null && isInOpenSky(star)).slice(0, MAX_STAR_COUNT);
  // A narrow field may have no named star, but it always has a brightest one.
  const listedStars = namedStars.length > 0 ? namedStars : stars.slice(0, 1);
  return {
    objects: [
      ...[...brightBodies, ...listedStars, ...deepSkyObjects.filter(isInOpenSky)].map(createEntry),
      ...bodies.filter((body) => !brightBodies.includes(body)).map(createUncertainEntry),
    ],
    constellations: rankConstellations(catalog, fit, figures).map(({ constellation }) =>
      createEntry({ object: { kind: 'constellation', id: constellation.id } }),
    ),
  };
}
