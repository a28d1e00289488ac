import { findConstellationAbbreviation } from '@/core/astronomy/constellationLookup';
import { type Catalog, type Constellation, getConstellation, getStarVector } from '@/core/catalog/catalog';
import { getFigureStarIndices } from '@/core/catalog/direction';
import { containsPoint } from '@/core/labels/geometry';

import { type ChartFigure, projectChartFigures } from './chartFigures';
import {
  type ChartFit,
  computeFieldCircle,
  getCoverage,
  getPhotoBounds,
  MIN_VISIBLE_COVERAGE,
  projectJ2000ToChart,
} from './chartProjection';

/** A star one magnitude brighter counts this many times as much. The true ratio would let one star decide. */
const WEIGHT_PER_MAGNITUDE = 1.8;
/** The share of its weight that a star loses in a corner of the photo. */
const CORNER_PENALTY = 0.8;
/** A second constellation is in the title if its score is at least this share of the first one's. */
const MIN_SECOND_SCORE_RATIO = 0.15;

/** Scores a figure by the brightness and centrality of its visible stars, and by how complete it is. */
function scoreFigure({ stars }: Catalog, fit: ChartFit, { part }: ChartFigure): number {
  const bounds = getPhotoBounds(fit.camera);
  const starIndices = getFigureStarIndices(part);
  const weights = starIndices.flatMap((starIndex) => {
    const point = projectJ2000ToChart(fit.camera, getStarVector(stars, starIndex));
    if (!point || !containsPoint(bounds, point) || getCoverage(fit, point) < MIN_VISIBLE_COVERAGE) return [];
    const cornerFraction =
      Math.SQRT2 * Math.hypot(point.x / bounds.width - 0.5, point.y / bounds.height - 0.5);
    return WEIGHT_PER_MAGNITUDE ** -stars.magnitudes[starIndex] * (1 - CORNER_PENALTY * cornerFraction);
  });
  return (weights.reduce((sum, weight) => sum + weight, 0) * weights.length) / starIndices.length;
}

/** Returns each constellation and Dipper that has a star in open sky, the most prominent first. */
export function rankConstellations(
  catalog: Catalog,
  fit: ChartFit,
  figures: readonly ChartFigure[],
): { constellation: Constellation; score: number }[] {
  const scores = new Map<Constellation, number>();
  for (const figure of figures) {
    scores.set(
      figure.constellation,
      (scores.get(figure.constellation) ?? 0) + scoreFigure(catalog, fit, figure),
    );
  }
  return Array.from(scores, ([constellation, score]) => ({ constellation, score }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
}

/** Returns the one or two most prominent constellations, or none for a photo between figures. */
export function listTitleConstellations(
  catalog: Catalog,
  fit: ChartFit,
  figures: readonly ChartFigure[],
): Constellation[] {
  const ranking = rankConstellations(catalog, fit, figures).filter(
    ({ constellation }) => !constellation.isAsterism,
  );
  return ranking
    .slice(0, 2)
    .filter(({ score }) => score >= MIN_SECOND_SCORE_RATIO * ranking[0].score)
    .map(({ constellation }) => constellation);
}

/** Returns a title such as "Cygnus and Lyra". A photo between figures takes the constellation at its centre. */
export function composeChartTitle(catalog: Catalog, fit: ChartFit): string {
  const constellations = listTitleConstellations(catalog, fit, projectChartFigures(catalog, fit));
  if (constellations.length > 0) return constellations.map(({ name }) => name).join(' and ');
  const { centerJ2000 } = computeFieldCircle(fit.camera);
  return getConstellation(catalog, findConstellationAbbreviation(centerJ2000)).name;
}
