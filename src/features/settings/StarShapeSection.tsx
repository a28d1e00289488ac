import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { STAR_SHAPES, type StarShape } from '@/core/sky/appearance';
import { useAppStore } from '@/hooks/useApp';

import { StarShapeGlyph } from './StarShapeGlyph';

const SHAPE_NAMES: Record<StarShape, string> = {
  dot: 'Dot',
  sparkle: 'Sparkle',
  cross: 'Cross',
  disc: 'Disc',
};

export function StarShapeSection() {
  const selectedShape = useAppStore('settings', (settings) => settings.starShape);
  const updateSettings = useAppStore('settings', (settings) => settings.updateSettings);
  const segments = STAR_SHAPES.map((shape) => ({
    value: shape,
    label: SHAPE_NAMES[shape],
    leading: <StarShapeGlyph shape={shape} />,
  }));
  return (
    <Section title="Star shape">
      <SegmentedControl
        label="Star shape"
        segments={segments}
        selectedValue={selectedShape}
        onChange={(starShape) => updateSettings({ starShape })}
      />
    </Section>
  );
}
