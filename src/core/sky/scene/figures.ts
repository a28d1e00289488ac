import {
  type Catalog,
  type Constellation,
  type ConstellationPart,
  getStarIndex,
  getStarVector,
  type StarTable,
} from '@/core/catalog/catalog';
import { getFigureStarIndices } from '@/core/catalog/direction';
import {
  computeBoundingBox,
  intersectsRectangle,
  intersectsSegment,
  type Rectangle,
} from '@/core/labels/geometry';
import type { Vector3 } from '@/core/math/vector3';

import { projectToScreen, type ScreenPoint } from '../projection';
import { computeBoundingCap, createCapTest, type SphericalCap } from './culling';
import type { FrameContext } from './frameContext';
import { computeStarRadius } from './stars';
import type { SceneFigure } from './types';

interface FigureLine {
  /** Indices into the figure's `vertices`. */
  readonly startIndex: number;
  readonly endIndex: number;
  /** The distances in points, at the default zoom, by which the line stops short of its stars. */
  readonly startGap: number;
  readonly endGap: number;
}

/** The camera-independent geometry of one part of a constellation, in J2000. */
export interface FigureGeometry {
  readonly constellation: Constellation;
  readonly name: string;
  readonly isDrawnByDefault: boolean;
  readonly vertices: readonly Vector3[];
  readonly lines: readonly FigureLine[];
  readonly boundingCap: SphericalCap;
}

export interface LineGroup extends Pick<SceneFigure, 'linePoints'> {
  /** Contains the part of the lines that is in view. */
  readonly bounds: Rectangle;
}

export interface ProjectedFigure extends SceneFigure, LineGroup {
  readonly geometry: FigureGeometry;
}

const MIN_LINE_GAP = 4.5;
const STAR_CLEARANCE = 3;
/** Each gap takes at most this fraction of a line, so that short lines such as Orion's belt stay visible. */
const MAX_GAP_FRACTION = 0.38;

function createGeometry(
  stars: StarTable,
  constellation: Constellation,
  part: ConstellationPart,
  isDrawnByDefault: boolean,
): FigureGeometry {
  const starIndices = getFigureStarIndices(part);
  const vertices = starIndices.map((starIndex) => getStarVector(stars, starIndex));
  const computeGap = (starIndex: number) =>
    Math.max(MIN_LINE_GAP, computeStarRadius(stars.magnitudes[starIndex]) + STAR_CLEARANCE);
  return {
    constellation,
    name: part.name,
    isDrawnByDefault,
    vertices,
    lines: part.lines.map(([start, end]) => ({
      startIndex: starIndices.indexOf(start),
      endIndex: starIndices.indexOf(end),
      startGap: computeGap(start),
      endGap: computeGap(end),
    })),
    boundingCap: computeBoundingCap(vertices),
  };
}

/** Returns the geometry of every constellation and asterism, in order of label priority. */
export function createFigureGeometries({ stars, constellations, extraAsterisms }: Catalog): FigureGeometry[] {
  const createGeometries = (source: readonly Constellation[], isDrawnByDefault: boolean) =>
    source.flatMap((constellation) =>
      constellation.parts.map((part) => createGeometry(stars, constellation, part, isDrawnByDefault)),
    );
  return [...createGeometries(constellations, true), ...createGeometries(extraAsterisms, false)].sort(
    (a, b) =>
      a.constellation.rank - b.constellation.rank || a.boundingCap.sinRadius - b.boundingCap.sinRadius,
  );
}

/** Returns the IDs of the pinned constellations and of the selected star's constellation. */
export function listHighlightedIds({ catalog, request, pinnedObjects }: FrameContext): string[] {
  const ids = pinnedObjects.flatMap((object) => (object.kind === 'constellation' ? [object.id] : []));
  if (request.selectedObject?.kind === 'star') {
    const starIndex = getStarIndex(catalog, request.selectedObject.id);
    ids.push(catalog.constellations[catalog.stars.constellationIndices[starIndex]].id);
  }
  return ids;
}

/** Returns the ends of the lines, except those beyond one edge of the viewport. The loop is a hot path. */
function projectLines(context: FrameContext, { vertices, lines }: FigureGeometry): ScreenPoint[] {
  const { projection, j2000ToCamera, symbolScale } = context;
  const { width, height } = projection.viewport;
  const vertexPoints = vertices.map((direction) => projectToScreen(projection, j2000ToCamera, direction));
  const linePoints: ScreenPoint[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const { x: startX, y: startY } = vertexPoints[line.startIndex];
    const { x: endX, y: endY } = vertexPoints[line.endIndex];
    if ((startX < 0 && endX < 0) || (startX > width && endX > width)) continue;
    if ((startY < 0 && endY < 0) || (startY > height && endY > height)) continue;

    const deltaX = endX - startX;
    const deltaY = endY - startY;
    const fractionPerPoint = symbolScale / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const startFraction = Math.min(line.startGap * fractionPerPoint, MAX_GAP_FRACTION);
    const endFraction = Math.min(line.endGap * fractionPerPoint, MAX_GAP_FRACTION);
    linePoints.push(
      { x: startX + deltaX * startFraction, y: startY + deltaY * startFraction },
      { x: endX - deltaX * endFraction, y: endY - deltaY * endFraction },
    );
  }
  return linePoints;
}

/** Returns the figures that have a line in view. */
export function projectFigures(
  context: FrameContext,
  geometries: readonly FigureGeometry[],
  highlightedIds: readonly string[],
): ProjectedFigure[] {
  const isInView = createCapTest(context, 0);
  const figures: ProjectedFigure[] = [];
  for (const geometry of geometries) {
    if (!isInView(geometry.boundingCap)) continue;
    const { constellation, isDrawnByDefault } = geometry;

    const isHighlighted = highlightedIds.includes(constellation.id);
    if (!isHighlighted && !(isDrawnByDefault && context.request.showLines)) continue;
    const linePoints = projectLines(context, geometry);
    if (linePoints.length > 0) {
      figures.push({
        geometry,
        constellation,
        isHighlighted,
        linePoints,
        bounds: computeBoundingBox(linePoints),
      });
    }
  }
  return figures;
}

/** Returns true if one of the lines crosses `rectangle`. */
export function intersectsLines(rectangle: Rectangle, { bounds, linePoints }: LineGroup): boolean {
  if (!intersectsRectangle(rectangle, bounds)) return false;
  for (let index = 0; index < linePoints.length; index += 2) {
    if (intersectsSegment(rectangle, linePoints[index], linePoints[index + 1])) return true;
  }
  return false;
}
