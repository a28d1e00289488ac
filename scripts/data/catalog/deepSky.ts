import { findConstellationAbbreviation } from '@/core/astronomy/constellationLookup';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { DeepSkyObject, DeepSkyType } from '@/core/catalog/catalog';

import { DEEP_SKY_DEFINITIONS } from './deepSkyDefinitions';
import { convertSourceCoordinates, readFeatures, type SourceFeature } from './source';

const ARCMINUTES_PER_DEGREE = 60;

const TYPE_BY_SOURCE_CODE: Record<string, DeepSkyType> = {
  s: 'galaxy',
  sd: 'galaxy',
  i: 'galaxy',
  sfr: 'nebula',
  en: 'nebula',
  oc: 'openCluster',
  gc: 'globularCluster',
};

type DeepSkyFeature = SourceFeature<{ type: string; mag: number | string; dim: string }>;

export function readDeepSkyObjects(): DeepSkyObject[] {
  const features = ['messier.json', 'dsos.bright.json'].flatMap(readFeatures<DeepSkyFeature>);
  return DEEP_SKY_DEFINITIONS.map(({ sourceId, sizeArcmin, ...definition }) => {
    const feature = features.find(({ id }) => id === sourceId);
    if (!feature) throw new Error(`sourceId must be a source feature ID, received "${sourceId}"`);
    const position = convertSourceCoordinates(feature.geometry.coordinates);
    const [majorAxisDeg, minorAxisDeg = majorAxisDeg] = (sizeArcmin ?? feature.properties.dim)
      .split('x')
      .map((axisArcmin) => Number(axisArcmin) / ARCMINUTES_PER_DEGREE);
    return {
      id: definition.designations[0].replace(' ', ''),
      type: TYPE_BY_SOURCE_CODE[feature.properties.type],
      magnitude: Number(feature.properties.mag),
      constellationId: findConstellationAbbreviation(convertEquatorialToVector(position)),
      majorAxisDeg,
      minorAxisDeg,
      positionAngleDeg: 0,
      needsBinoculars: false,
      ...position,
      ...definition,
    };
  });
}
