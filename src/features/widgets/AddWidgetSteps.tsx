import { Row, type RowProps } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

type Step = Pick<RowProps, 'icon' | 'title' | 'subtitle'>;

const STEPS: Record<'ios' | 'android', readonly Step[]> = {
  ios: [
    {
      icon: 'apps-outline',
      title: 'On the Home Screen',
      subtitle: 'Touch and hold an empty spot, tap Edit or +, then Add Widget, and search for Starwend.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'On the Lock Screen',
      subtitle: 'Touch and hold it, tap Customize, then Add Widgets, and choose Starwend.',
    },
  ],
  android: [
    {
      icon: 'apps-outline',
      title: 'On the Home Screen',
      subtitle: 'Touch and hold an empty spot, tap Widgets, find Starwend and drag a size into place.',
    },
    {
      icon: 'resize-outline',
      title: 'Change its size',
      subtitle: 'Touch and hold the widget, then drag its edges.',
    },
  ],
};

export function AddWidgetSteps({ platform }: { platform: keyof typeof STEPS }) {
  return (
    <Section
      title="How to add one"
      footnote="Widgets use your own location, and stay up to date for six weeks after you last open Starwend."
    >
      <RowGroup>
        {STEPS[platform].map((step) => (
          <Row key={step.title} {...step} />
        ))}
      </RowGroup>
    </Section>
  );
}
