import { useEffect, useEffectEvent, useRef } from 'react';

import { convertHorizontalToEnu, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { findPartlyUpPosition, getObjectPosition } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { containsPoint } from '@/core/labels/geometry';
import { computeFramingPosition, findLevelPosition } from '@/core/pointing/levelView';
import { computeEnuToCamera, createLevelOrientation, type SkyCamera } from '@/core/sky/camera';
import { createProjection, isInsideViewport, projectEnuToScreen, type Viewport } from '@/core/sky/projection';

import { getBottomEdge, listControlAreas } from '../map/controlAreas';
import { useSkyView } from '../map/skyViewContext';

/** The room that the selection ring needs at the screen's edges and above the sheet. */
const EDGE_CLEARANCE_POINTS = 24;

/** Returns where `position` is drawn once a selection has levelled the horizon of `camera`. */
function projectInLevelView(camera: SkyCamera, viewport: Viewport, position: HorizontalPosition) {
  const enuToCamera = computeEnuToCamera(createLevelOrientation(findLevelPosition(camera)));
  return projectEnuToScreen(
    createProjection(enuToCamera, camera.fovDeg, viewport),
    convertHorizontalToEnu(position),
  );
}

/** Keeps labels clear of a sheet whose top edge is at `sheetTop`, and turns the view if `object` is not visible. */
export function useRevealObject(object: SkyObjectRef, sheetTop: number): void {
  const { loop, sky, viewport } = useSkyView();
  const framedObject = useRef<SkyObjectRef | null>(null);

  const revealObject = useEffectEvent(() => {
    const { camera } = loop.output.getState();
    const areas = loop.getControlAreas();
    const position = findPartlyUpPosition(sky, object) ?? getObjectPosition(sky, object);
    const point = projectInLevelView(camera, viewport, position);
    const isVisible =
      isInsideViewport(point, { width: viewport.width, height: sheetTop }, -EDGE_CLEARANCE_POINTS) &&
      !listControlAreas(areas).some((area) => containsPoint(area, point));
    // A turn that started for an earlier `sheetTop` may still be running, so it is always redirected.
    if (isVisible && framedObject.current !== object) return;

    framedObject.current = object;
    const screenY = (getBottomEdge(areas.status) + sheetTop) / 2;
    const viewPosition = computeFramingPosition(position, screenY, viewport, camera.fovDeg);
    loop.controlCamera((controller) => controller.turnToPosition(viewPosition));
  });

  useEffect(() => {
    loop.setControlArea('sheet', { ...viewport, x: 0, y: sheetTop });
    revealObject();
    return () => loop.setControlArea('sheet', undefined);
  }, [loop, object, sheetTop, viewport]);
}
