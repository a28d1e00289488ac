import { StyleSheet, View } from 'react-native';

import { App } from '@/App';

import { DeveloperPanel } from './panel/DeveloperPanel';
import type { Simulation } from './simulation';

const MAX_PHONE_WIDTH = 480;

interface Props {
  simulation: Simulation;
  backendUrl: string;
  hasPanel: boolean;
}

export function DevelopmentApp({ simulation, backendUrl, hasPanel }: Props) {
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        <App services={simulation.services} />
      </View>
      {hasPanel && <DeveloperPanel applyScenario={simulation.applyScenario} backendUrl={backendUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: 'black' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden', userSelect: 'none' },
});
