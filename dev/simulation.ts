import type { Services } from '@/services/services';

import { createFakeBilling } from './billing/fakeBilling';
import type { Scenario } from './scenario';
import { createAdjustableClock } from './standIns/adjustableClock';
import { type Faults, injectFaults } from './standIns/faults';
import { createSimulatedAttitude } from './standIns/simulatedAttitude';
import { createSimulatedLocation } from './standIns/simulatedLocation';
import { connectThroughNetwork, createSimulatedNetwork } from './standIns/simulatedNetwork';
import { createSimulatedNotifier } from './standIns/simulatedNotifier';
import { createSimulatedPhotoPicker } from './standIns/simulatedPhotoPicker';

export type BaseServices = Omit<Services, 'billing'>;

export interface Simulation {
  readonly services: Services;
  applyScenario(scenario: Scenario): void;
}

/** Wraps `baseServices` in stand-ins, which pass calls through until a scenario overrides them. */
export function createSimulation(baseServices: BaseServices): Simulation {
  const attitude = createSimulatedAttitude(baseServices.attitude);
  const billing = createFakeBilling();
  const clock = createAdjustableClock(baseServices.clock);
  const location = createSimulatedLocation(baseServices.location);
  const network = createSimulatedNetwork(baseServices.network);
  const notifier = createSimulatedNotifier(baseServices.notifier);
  const photoPicker = createSimulatedPhotoPicker(baseServices.photoPicker);
  let faults: Faults = {};

  return {
    services: {
      ...baseServices,
      ...injectFaults(baseServices, () => faults),
      attitude,
      backend: connectThroughNetwork(baseServices.backend, network),
      billing,
      clock,
      location,
      network,
      notifier,
      photoPicker,
    },
    applyScenario(scenario) {
      if (scenario.timeMs !== undefined) clock.setTimeMs(scenario.timeMs);
      if (scenario.location !== undefined) location.setResult(scenario.location);
      if (scenario.pose !== undefined) attitude.setPose(scenario.pose);
      if (scenario.notifierFault !== undefined) notifier.setFault(scenario.notifierFault);
      if (scenario.nextPhoto !== undefined) photoPicker.setNextPhoto(scenario.nextPhoto);
      if (scenario.connectionType) network.setConnectionType(scenario.connectionType);
      if (scenario.faults) faults = scenario.faults;
      if (scenario.billing) {
        billing.updateConfiguration(scenario.billing);
        billing.emitStoreUpdate();
      }
    },
  };
}
