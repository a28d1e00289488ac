import { Image, type ImageStyle } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import type { StyleProp } from 'react-native';

import type { RenderDataUri } from '@/drawing/sharedDrawing';
import { useApp } from '@/hooks/useApp';

interface Props {
  /** Must contain every value that `renderDataUri` depends on. */
  cacheKey: string;
  renderDataUri: RenderDataUri;
  style: StyleProp<ImageStyle>;
}

/** A decorative image that Skia renders offscreen once. Unlike a canvas, it is cheap to have many in a list. */
export function RenderedImage({ cacheKey, renderDataUri, style }: Props) {
  const { drawing, services } = useApp();
  const [loadedImage, setLoadedImage] = useState<{ cacheKey: string; uri: string } | null>(null);
  const loadImage = useEffectEvent((abortSignal: AbortSignal) =>
    drawing.loadImage(cacheKey, renderDataUri, abortSignal),
  );

  useEffect(() => {
    const controller = new AbortController();
    loadImage(controller.signal).then(
      (uri) => uri && setLoadedImage({ cacheKey, uri }),
      (error) => services.logError('Rendering an image', error),
    );
    return () => controller.abort();
  }, [cacheKey, services]);

  const uri = loadedImage?.cacheKey === cacheKey ? loadedImage.uri : drawing.findCachedImage(cacheKey);
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={cacheKey}
      cachePolicy="none"
      style={style}
      alt=""
      aria-hidden
    />
  );
}
