import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useApp } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { GuideButton } from '../guide/GuideButton';
import { useSelectObject } from '../object/useSelectObject';
import { ObjectImage } from '../ObjectImage';
import { useOpenSky } from '../useOpenSky';
import { useStartAim } from '../useStartAim';

interface Props {
  object: SkyObjectRef;
  name: string;
  /** The time that the row describes. */
  timeMs: number;
  /** True if that is the time on the map, so that a preview of the user's own place continues. */
  keepsPreviewTime?: boolean;
  /** Shown below the row, across its width. */
  description?: string;
  /** The subtitle. */
  children: ReactNode;
}

/** A row that shows an object on the map, beside the button that guides the user to it. */
export function GuideRow({ object, name, timeMs, keepsPreviewTime = false, description, children }: Props) {
  const { stores } = useApp();
  const startAim = useStartAim({ keepsPreviewTime });
  const selectObject = useSelectObject();
  const openSky = useOpenSky();

  function showObject() {
    stores.sky.getState().returnToOwnSky({ keepsPreviewTime });
    selectObject(object);
    openSky();
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          title={name}
          subtitle={children}
          leading={<ObjectImage object={object} timeMs={timeMs} />}
          trailing={null}
          accessibilityHint="Shows it on the map"
          onPress={showObject}
        />
      </View>
      <View style={styles.button}>
        <GuideButton
          object={object}
          label="Guide"
          accessibleName={`Guide me to ${name}`}
          size="pill"
          onPress={() => startAim(object)}
        />
      </View>
      {description !== undefined && (
        <AppText variant="secondary" tone="muted" style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  /** With large text the button no longer fits beside this width, and moves below the row. */
  row: { flexGrow: 1, flexBasis: '60%' },
  button: { paddingVertical: SPACING.sm },
  description: { width: '100%', marginTop: -SPACING.xs, marginBottom: 12 },
});
