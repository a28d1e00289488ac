import { Row, type RowProps } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

const PHOTO_TIPS = {
  exposure: {
    icon: 'moon-outline',
    title: 'Use your camera’s night mode',
    subtitle: 'Three seconds or more, with the flash off',
  },
  steadiness: {
    icon: 'timer-outline',
    title: 'Keep the phone still',
    subtitle: 'Rest it on something and use the timer',
  },
  width: {
    icon: 'expand-outline',
    title: 'Stay zoomed out',
    subtitle: 'Use the 1× lens and fill the frame with sky',
  },
  clearSky: {
    icon: 'cloud-outline',
    title: 'Find a clear patch',
    subtitle: 'Avoid clouds, lamps and the Moon',
  },
  darkness: {
    icon: 'time-outline',
    title: 'Wait until it’s dark',
    subtitle: 'Calendar shows tonight’s dark hours',
  },
  original: {
    icon: 'image-outline',
    title: 'Choose the original',
    subtitle: 'Panoramas and star trails can’t be matched',
  },
} as const satisfies Record<string, RowProps>;

export type PhotoTipId = keyof typeof PHOTO_TIPS;

export function PhotoTips({ title, tipIds }: { title: string; tipIds: readonly PhotoTipId[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {tipIds.map((tipId) => (
          <Row key={tipId} accessible {...PHOTO_TIPS[tipId]} />
        ))}
      </RowGroup>
    </Section>
  );
}
