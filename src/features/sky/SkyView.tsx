import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';

import type { Place } from '@/core/places/place';
import type { Viewport } from '@/core/sky/projection';
import type { SkyTables } from '@/data/bundledData';
import type { SkyResources } from '@/drawing/sky/resources';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';
import type { SkyViewState } from '@/state/skyStore';

import { BottomControls } from './controls/BottomControls';
import { LayersSheet } from './controls/LayersSheet';
import { TopControls } from './controls/TopControls';
import { AimMarkers } from './guide/AimMarkers';
import { AlignmentSheet } from './guide/AlignmentSheet';
import { Crosshair } from './guide/Crosshair';
import type { FrameOutput } from './map/frameLoop';
import { PulsingRing } from './map/PulsingRing';
import { SkyMap } from './map/SkyMap';
import { SkyViewContext } from './map/skyViewContext';
import { useFrameLoop } from './map/useFrameLoop';
import { usePointing } from './map/usePointing';
import { InViewSheet } from './object/InViewSheet';
import { ObjectSheet } from './object/ObjectSheet';
import { useLocalSky } from './useLocalSky';

interface Props {
  place: Place;
  tables: SkyTables;
  resources: SkyResources;
  viewport: Viewport;
}

function selectSelectionRing({ scene }: FrameOutput) {
  return scene?.selectionRing ?? null;
}

/** Returns what Android's back button undoes, or null if it is left to an open sheet or the navigator. */
function selectBackAction(state: SkyViewState): (() => void) | null {
  if (state.selectedObject) return null;
  if (state.panel) return state.closePanel;
  if (state.guide) return state.endGuide;
  return state.preview ? state.endPreview : null;
}

/** The live map with its controls. Frames, sensors and keep-awake run only while it is on screen. */
export function SkyView({ place, tables, resources, viewport }: Props) {
  const { display } = useApp().services;
  const isFocused = useIsFocused();
  const isActive = useAppStore('environment', (environment) => isFocused && environment.isInForeground);
  const isLightSky = useAppStore('settings', ({ style, nightMode }) => style === 'parchment' && !nightMode);
  const backAction = useAppStore('sky', selectBackAction);
  const sky = useLocalSky(tables, place);
  const loop = useFrameLoop(resources, sky, viewport);
  const view = useMemo(() => ({ loop, sky, viewport }), [loop, sky, viewport]);

  useBackButton(() => backAction?.(), isFocused && backAction !== null);
  usePointing(loop, isActive);
  useEffect(() => {
    if (!isActive) return;
    const stopFrames = loop.startFrames();
    display.setKeepAwake(true);
    return () => {
      stopFrames();
      display.setKeepAwake(false);
    };
  }, [display, isActive, loop]);

  return (
    <SkyViewContext value={view}>
      {isFocused && isLightSky && <StatusBar barStyle="dark-content" />}
      <SkyLayers />
    </SkyViewContext>
  );
}

function SkyLayers() {
  const { guide, panel, selectedObject, openPanel, closePanel } = useAppStore('sky', (state) => state);
  const GuideMarkers = guide?.kind === 'alignment' ? Crosshair : AimMarkers;
  return (
    <>
      <SkyMap onListObjects={() => openPanel('inView')} />
      {selectedObject && <PulsingRing selectCircle={selectSelectionRing} />}
      {guide && !selectedObject && <GuideMarkers />}
      <TopControls />
      {selectedObject ? <ObjectSheet object={selectedObject} /> : <BottomControls />}
      {panel === 'layers' && <LayersSheet onClose={closePanel} />}
      {panel === 'inView' && <InViewSheet onClose={closePanel} />}
      {panel === 'alignment' && <AlignmentSheet onClose={closePanel} />}
    </>
  );
}
