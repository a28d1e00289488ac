import { createStore, type StoreApi } from 'zustand';

import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Tour } from '@/core/learning/tour';
import type { Place } from '@/core/places/place';
import { clampToSupportedTime } from '@/core/time/datePicking';

/** A time, and possibly a place, that only the Sky tab shows. It never feeds reminders, widgets or entitlements. */
interface SkyPreview {
  readonly timeMs: number;
  /** Null for the user's own place. */
  readonly place: Place | null;
  /** The name of the previewed event, if there is one. */
  readonly title: string | null;
  /** Always drawn and labelled. */
  readonly object: SkyObjectRef | null;
}

/** The guided task in progress. A tour is complete when `stepIndex` equals its step count. */
export type SkyGuide =
  | { readonly kind: 'aim'; readonly object: SkyObjectRef }
  | { readonly kind: 'alignment'; readonly object: SkyObjectRef }
  | { readonly kind: 'tour'; readonly tour: Tour; readonly stepIndex: number };

interface HeadingCorrection {
  readonly correctionDeg: number;
  readonly expiresAtMs: number;
}

type SkyPanel = 'layers' | 'inView' | 'alignment' | 'time';

interface SkyViewData {
  /** What froze the view. A selection or a missing sensor also holds it: see `selectIsFrozen`. */
  readonly freezeCause: 'user' | 'preview' | null;
  readonly isSensorAvailable: boolean;
  readonly selectedObject: SkyObjectRef | null;
  readonly panel: SkyPanel | null;
  readonly guide: SkyGuide | null;
  readonly preview: SkyPreview | null;
  /** A direction that the camera has yet to turn to. */
  readonly requestedDirection: HorizontalPosition | null;
  readonly headingCorrection: HeadingCorrection | null;
}

export interface SkyViewState extends SkyViewData {
  setFrozen(isFrozen: boolean): void;
  setSensorAvailable(isSensorAvailable: boolean): void;
  selectObject(object: SkyObjectRef | null): void;
  /** The alignment panel ends a preview, because it refers to the real sky. */
  openPanel(panel: SkyPanel): void;
  closePanel(): void;
  /** Returns the view to the sensors. It does not end a preview. */
  startGuide(guide: SkyGuide): void;
  advanceTour(): void;
  endGuide(): void;
  /** Keeps the place and event of a preview in progress. */
  previewTime(timeMs: number): void;
  /** Keeps only the place of a preview in progress. */
  previewDate(timeMs: number): void;
  previewEvent(preview: SkyPreview, direction: HorizontalPosition): void;
  endPreview(): void;
  /** Ends the preview of another place and, unless `keepsPreviewTime`, that of another time. */
  returnToOwnSky(options: { keepsPreviewTime: boolean }): void;
  clearRequestedDirection(): void;
  setHeadingCorrection(headingCorrection: HeadingCorrection | null): void;
}

const INITIAL_DATA: SkyViewData = {
  freezeCause: null,
  isSensorAvailable: true,
  selectedObject: null,
  panel: null,
  guide: null,
  preview: null,
  requestedDirection: null,
  headingCorrection: null,
};

/** A selection holds the view, so that the user can lower the phone to read about the object. */
export function selectIsFrozen(state: SkyViewData): boolean {
  return state.freezeCause !== null || !state.isSensorAvailable || state.selectedObject !== null;
}

/** Creates the state of the Sky tab. It is not persisted, so every launch shows the live sky. */
export function createSkyStore(): StoreApi<SkyViewState> {
  return createStore<SkyViewState>((set, get) => ({
    ...INITIAL_DATA,
    setFrozen: (isFrozen) => set({ freezeCause: isFrozen ? 'user' : null }),
    setSensorAvailable: (isSensorAvailable) => set({ isSensorAvailable }),
    selectObject: (selectedObject) => set({ selectedObject }),
    openPanel(panel) {
      if (panel === 'alignment') get().endPreview();
      set({ panel, selectedObject: null });
    },
    closePanel: () => set({ panel: null }),
    startGuide: (guide) => set({ guide, panel: null, selectedObject: null, freezeCause: null }),
    advanceTour() {
      const { guide } = get();
      if (guide?.kind !== 'tour') return;
      set({ guide: { ...guide, stepIndex: Math.min(guide.stepIndex + 1, guide.tour.steps.length) } });
    },
    endGuide: () => set({ guide: null }),
    previewTime(timeMs) {
      const preview = get().preview ?? { place: null, title: null, object: null };
      set({ preview: { ...preview, timeMs: clampToSupportedTime(timeMs) } });
    },
    previewDate(timeMs) {
      const place = get().preview?.place ?? null;
      set({ preview: { place, title: null, object: null, timeMs: clampToSupportedTime(timeMs) } });
    },
    previewEvent: (preview, requestedDirection) =>
      set({
        preview,
        requestedDirection,
        freezeCause: 'preview',
        selectedObject: null,
        panel: null,
        guide: null,
      }),
    endPreview: () =>
      set(({ freezeCause }) => ({
        preview: null,
        requestedDirection: null,
        selectedObject: null,
        panel: null,
        freezeCause: freezeCause === 'preview' ? null : freezeCause,
      })),
    returnToOwnSky({ keepsPreviewTime }) {
      if (!keepsPreviewTime || get().preview?.place) get().endPreview();
    },
    clearRequestedDirection: () => set({ requestedDirection: null }),
    setHeadingCorrection: (headingCorrection) => set({ headingCorrection }),
  }));
}
