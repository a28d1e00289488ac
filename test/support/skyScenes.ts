import { convertEnuToHorizontal, type HorizontalPosition } from '@/core/astronomy/coordinates';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { DEFAULT_LIMIT_MAGNITUDE } from '@/core/sky/appearance';
import { createLevelOrientation, DEFAULT_FOV_DEG } from '@/core/sky/camera';
import { createSceneBuilder } from '@/core/sky/scene/sceneBuilder';
import type { SceneRequest, SkyScene } from '@/core/sky/scene/types';
import { computeSkyState, getObjectDirectionEnu, type SkySite } from '@/core/sky/skyState';
import { loadCatalog } from '@/data/catalog';
import { MOAB } from '@dev/samplePlaces';
import { ESTIMATED_LABEL_METRICS, PHONE_VIEWPORT } from '@scripts/bench/programs/skyFrames';
import { readAssetFile } from '@scripts/support/assetFiles';

import { loadFullEphemeris } from './ephemeris';

export const SIRIUS = { kind: 'star', id: 32349 } as const;
export const BETELGEUSE = { kind: 'star', id: 27989 } as const;
export const ALNILAM = { kind: 'star', id: 26311 } as const;
export const MOON = { kind: 'body', id: 'moon' } as const;
export const SUN = { kind: 'body', id: 'sun' } as const;

/** In the path of the total solar eclipse of 2027-08-02. */
export const LUXOR = { latitudeDeg: 25.69, longitudeDeg: 32.64, bortle: 6 };

/** A moonless evening on which Orion is in the south from Moab. */
export const WINTER_NIGHT_UTC = '2027-01-09T05:40:00Z';

export interface SkyView extends Partial<SceneRequest> {
  /** The centre of the view. The default is Orion's belt. */
  readonly center?: SkyObjectRef | HorizontalPosition;
  readonly fovDeg?: number;
  readonly site?: SkySite;
  readonly timeUtc?: string;
}

export type SkyFixture = Awaited<ReturnType<typeof loadSkyFixture>>;

export async function loadSkyFixture() {
  const [catalog, ephemeris] = await Promise.all([loadCatalog(readAssetFile), loadFullEphemeris()]);

  function createRequest(view: SkyView = {}): SceneRequest {
    const {
      center = ALNILAM,
      fovDeg = DEFAULT_FOV_DEG,
      site = MOAB,
      timeUtc = WINTER_NIGHT_UTC,
      ...overrides
    } = view;
    const state = computeSkyState(ephemeris, site, Date.parse(timeUtc));
    const position =
      'kind' in center ? convertEnuToHorizontal(getObjectDirectionEnu(catalog, state, center)) : center;
    return {
      state,
      camera: { orientation: createLevelOrientation(position), fovDeg },
      viewport: PHONE_VIEWPORT,
      limitMagnitude: DEFAULT_LIMIT_MAGNITUDE,
      showLines: true,
      showLabels: true,
      ...overrides,
    };
  }

  /** Returns a function that builds consecutive frames of one view. */
  function createFrameSequence(): (view?: SkyView) => SkyScene {
    const builder = createSceneBuilder(catalog);
    return (view) => builder.buildScene(createRequest(view), ESTIMATED_LABEL_METRICS);
  }

  return {
    catalog,
    ephemeris,
    createRequest,
    createFrameSequence,
    buildScene: (view?: SkyView) => createFrameSequence()(view),
  };
}

export function listLabelTexts({ labels }: SkyScene): string[] {
  return labels.map(({ text }) => text);
}
