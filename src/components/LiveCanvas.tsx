import { Canvas, createPicture, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

interface LivePicture {
  readonly picture: SharedValue<SkPicture>;
  /** Replaces the picture without a render, and disposes of the previous one. The function is stable. */
  showPicture(nextPicture: SkPicture): void;
}

function disposePicture(picture: SkPicture): void {
  'worklet';
  picture.dispose();
}

export function useLivePicture(): LivePicture {
  const [emptyPicture] = useState(() => createPicture(() => {}));
  const picture = useSharedValue(emptyPicture);
  const lastPicture = useRef<SkPicture | null>(null);

  const showPicture = useCallback(
    (nextPicture: SkPicture) => {
      if (nextPicture === lastPicture.current) return;
      picture.set(nextPicture);
      // The UI thread can lag by any number of frames, and drawing a disposed picture throws there. Its queue
      // orders the disposal after the assignment.
      if (lastPicture.current) scheduleOnUI(disposePicture, lastPicture.current);
      lastPicture.current = nextPicture;
    },
    [picture],
  );

  return { picture, showPicture };
}

/** Fills its parent with the picture of `useLivePicture`. */
export const LiveCanvas = memo(function LiveCanvas({ picture }: Pick<LivePicture, 'picture'>) {
  // The default on iOS is Display P3, in which the sRGB output of shaders and colour matrices is oversaturated.
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
