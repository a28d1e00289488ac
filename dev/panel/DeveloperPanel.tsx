import axios from 'axios';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { logError } from '@/services/device/errorLog';
import { DEFAULT_PALETTE } from '@/theme/palette';
import { RADII, SPACING } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';
import type { Scenario } from '@dev/scenario';
import { FAULTS_PATH, type Faults as ServerFaults } from '@dev/standInServer/faults';

import { PresetGroup } from './PresetGroup';
import { SCENARIO_PRESETS, SERVER_FAULT_PRESETS } from './presets';

interface Props {
  backendUrl: string;
  applyScenario(scenario: Scenario): void;
}

/** Opens from a handle in the left screen margin, which is narrow enough to cover no product control. */
export function DeveloperPanel({ backendUrl, applyScenario }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  function setServerFaults(faults: ServerFaults) {
    axios.post(backendUrl + FAULTS_PATH, faults).catch((error) => logError('Setting server faults', error));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      <View style={[styles.panel, !isOpen && styles.hidden]}>
        <View style={styles.header}>
          <Text style={styles.title}>Developer panel</Text>
          <Pressable role="button" onPress={() => setIsOpen(false)}>
            <Text style={styles.done}>Done</Text>
          </Pressable>
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {Object.entries(SCENARIO_PRESETS).map(([title, presets]) => (
            <PresetGroup key={title} title={title} presets={presets} onSelect={applyScenario} />
          ))}
          <PresetGroup title="Stand-in server" presets={SERVER_FAULT_PRESETS} onSelect={setServerFaults} />
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '32%',
    width: 10,
    height: 72,
    borderTopRightRadius: RADII.tile,
    borderBottomRightRadius: RADII.tile,
    backgroundColor: 'darkred',
  },
  panel: { position: 'absolute', inset: 0, paddingTop: 56, backgroundColor: DEFAULT_PALETTE.raised },
  hidden: { display: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { ...TEXT_STYLES.heading, marginLeft: SPACING.screen, color: DEFAULT_PALETTE.text },
  done: { ...TEXT_STYLES.row, padding: SPACING.screen, color: DEFAULT_PALETTE.information },
  content: { gap: SPACING.lg, padding: SPACING.screen, paddingBottom: 56 },
});
