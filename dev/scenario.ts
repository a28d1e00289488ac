import type { ConnectionType } from '@/services/network';

import type { FakeBillingConfiguration } from './billing/fakeBilling';
import type { Faults } from './standIns/faults';
import type { SimulatedPose } from './standIns/simulatedAttitude';
import type { SimulatedLocationResult } from './standIns/simulatedLocation';
import type { NotifierFault } from './standIns/simulatedNotifier';
import type { SamplePhotoName } from './standIns/simulatedPhotoPicker';

/** Changes to the stand-ins, as JSON. An omitted field stays as it is, and null returns to the real service. */
export interface Scenario {
  readonly billing?: Partial<FakeBillingConfiguration>;
  readonly connectionType?: ConnectionType;
  readonly faults?: Faults;
  readonly location?: SimulatedLocationResult | null;
  readonly nextPhoto?: SamplePhotoName | null;
  readonly notifierFault?: NotifierFault | null;
  readonly pose?: SimulatedPose | null;
  readonly timeMs?: number | null;
}

declare global {
  interface Window {
    /** Set by browser automation before the page loads. It also hides the developer panel. */
    initialScenario?: Scenario;
    applyScenario(scenario: Scenario): void;
  }
}
