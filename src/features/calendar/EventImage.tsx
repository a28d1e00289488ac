import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BodyImage } from '@/components/BodyImage';
import { SkyImage, type StillSky } from '@/components/SkyImage';
import { createEventSceneRequest, type EventPicture, getEventViewTimeMs } from '@/core/events/eventView';
import type { BodyGlyph } from '@/drawing/sky/bodyGlyph';
import { usePalette } from '@/hooks/usePalette';

import { MeteorTrails } from './MeteorTrails';

const NEW_MOON_GLYPH: BodyGlyph = { bodyId: 'moon', illuminatedFraction: 0, litSide: 'right' };
const NEW_MOON_GLYPH_SIZE = 38;

interface Props extends EventPicture {
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** The sky of `event` as seen from `place`. */
export function EventImage({ style, ...picture }: Props) {
  const { event, place, framing } = picture;
  const palette = usePalette();
  const sky: StillSky = {
    cacheKey: [event.id, framing, place.latitudeDeg, place.longitudeDeg, place.bortle].join(),
    timeMs: getEventViewTimeMs(event),
    createRequest: (ephemeris, viewport) => createEventSceneRequest(ephemeris, picture, viewport),
  };
  return (
    <View style={[styles.frame, { borderColor: palette.cardBorder }, style]}>
      <SkyImage sky={sky} style={StyleSheet.absoluteFill} />
      {event.kind === 'meteorShower' && <MeteorTrails />}
      {event.kind === 'newMoon' && framing === 'thumbnail' && (
        <BodyImage glyph={NEW_MOON_GLYPH} size={NEW_MOON_GLYPH_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' },
});
