import type { Constellation } from '@/core/catalog/catalog';

import { DIPPERS, EXTRA_ASTERISMS } from './asterisms';
import { CONSTELLATION_MEANINGS } from './constellationMeanings';
import { readFeatures, type SourceCoordinates, type SourceFeature } from './source';
import { findStarAtVertex, type SourceStar } from './stars';

/** A constellation whose lines are polylines of HIP IDs, because star indices depend on the final selection. */
export interface SourceFigure extends Omit<Constellation, 'parts'> {
  parts: { name: string; polylines: number[][] }[];
}

type NameFeature = SourceFeature<{ name: string; gen: string; rank: string }>;
type LineFeature = SourceFeature<unknown, SourceCoordinates[][]>;

/** The IAU spellings, where the source differs. */
const NAME_CORRECTIONS: Record<string, { name?: string; genitive?: string }> = {
  CrA: { name: 'Corona Australis', genitive: 'Coronae Australis' },
  Cru: { genitive: 'Crucis' },
  Ser: { name: 'Serpens' },
};

function convertToPolylines(feature: LineFeature, stars: SourceStar[]): number[][] {
  return feature.geometry.coordinates.map((vertices) =>
    vertices.map((vertex) => findStarAtVertex(stars, vertex).hipId),
  );
}

function createAsterism({ id, name, meaning, polylines }: (typeof EXTRA_ASTERISMS)[number]): SourceFigure {
  return { id, name, genitive: '', meaning, isAsterism: true, rank: 1, parts: [{ name, polylines }] };
}

function readIauConstellations(stars: SourceStar[]): SourceFigure[] {
  const nameFeatures = readFeatures<NameFeature>('constellations.json');
  const lineFeatures = readFeatures<LineFeature>('constellations.lines.json');
  return Object.entries(CONSTELLATION_MEANINGS).map(([id, meaning]) => {
    const partProperties = nameFeatures
      .filter((feature) => feature.id === id)
      .map(({ properties }) => properties);
    const name = NAME_CORRECTIONS[id]?.name ?? partProperties[0].name;
    const genitive = NAME_CORRECTIONS[id]?.genitive ?? partProperties[0].gen;
    const parts = lineFeatures
      .filter((feature) => feature.id === id)
      .map((feature, partIndex) => ({
        name: partProperties.length > 1 ? partProperties[partIndex].name : name,
        polylines: convertToPolylines(feature, stars),
      }));
    return { id, name, genitive, meaning, isAsterism: false, rank: Number(partProperties[0].rank), parts };
  });
}

function readDippers(stars: SourceStar[]): SourceFigure[] {
  const features = readFeatures<LineFeature>('asterisms.json');
  return DIPPERS.map((dipper) => {
    const polylines = features
      .filter((feature) => feature.id === dipper.id)
      .flatMap((feature) => convertToPolylines(feature, stars));
    return createAsterism({ ...dipper, polylines });
  });
}

export function readFigures(
  stars: SourceStar[],
): Record<'constellations' | 'extraAsterisms', SourceFigure[]> {
  return {
    constellations: [...readIauConstellations(stars), ...readDippers(stars)],
    extraAsterisms: EXTRA_ASTERISMS.map(createAsterism),
  };
}
