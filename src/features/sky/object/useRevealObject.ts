import { useEffect, useEffectEvent } from 'react';

import { getObjectPosition } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { containsPoint } from '@/core/labels/geometry';
import { computeFramingPosition, findLevelPosition } from '@/core/pointing/levelView';
import { computeEnuToCamera, createLevelOrientation } from '@/core/sky/camera';
import { createProjection, isInsideViewport, projectEnuToScreen } from '@/core/sky/projection';
import { getObjectDirectionEnu } from '@/core/sky/skyState';

import { useSkyView } from '../map/skyViewContext';

/** The room that the selection ring needs at the screen's edges and above the sheet. */
const EDGE_CLEARANCE_POINTS = 24;
/** A revealed object lands at this fraction of the distance from the top of the screen to the sheet. */
const FRAMING_FRACTION = 0.62;

/** Keeps labels clear of a sheet whose top edge is at `sheetTop`, and turns the view if `object` is not visible. */
export function useRevealObject(object: SkyObjectRef, sheetTop: number): void {
  const { loop, sky, viewport } = useSkyView();

  const revealObject = useEffectEvent(() => {
    const { camera } = loop.output.getState();
    const { fovDeg } = camera;
    // A selection levels the horizon, which moves the object.
    const orientation = createLevelOrientation(findLevelPosition(camera));
    const projection = createProjection(computeEnuToCamera(orientation), fovDeg, viewport);
    const point = projectEnuToScreen(projection, getObjectDirectionEnu(sky.catalog, sky.state, object));
    const isVisible =
      isInsideViewport(point, { width: viewport.width, height: sheetTop }, -EDGE_CLEARANCE_POINTS) &&
      !loop.getControlAreas().some((area) => containsPoint(area, point));
    if (isVisible) return;

    const position = computeFramingPosition(
      getObjectPosition(sky, object),
      sheetTop * FRAMING_FRACTION,
      viewport,
      fovDeg,
    );
    loop.controlCamera((controller) => controller.turnToPosition(position));
  });

  useEffect(() => {
    loop.setControlArea('sheet', { ...viewport, x: 0, y: sheetTop });
    revealObject();
    return () => loop.setControlArea('sheet', undefined);
  }, [loop, object, sheetTop, viewport]);
}
