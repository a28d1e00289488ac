import type { WidgetEnvironment } from 'expo-widgets';

import { EXPIRED_CONTENT } from '@/core/widgets/widgetContent';
import type { WidgetContent } from '@/core/widgets/widgetSchema';
import { createIosWidgetProps, IosWidget } from '@/widgets/IosWidget';
import { MOAB, SYDNEY } from '@dev/samplePlaces';
import {
  buildContent,
  listExpectedTexts,
  listGreenBlueDigits,
  WIDGET_STATES,
} from '@test/support/widgetTimelines';

import { createIosRuntime, type SwiftUiNode } from './iosRuntime';

const SIZES = [
  ['small', 'systemSmall'],
  ['medium', 'systemMedium'],
  ['circular', 'accessoryCircular'],
  ['rectangular', 'accessoryRectangular'],
] as const;

/** A subset of the cases in the library's DynamicView.swift, which draws nothing for any other type. */
const SUPPORTED_TYPE_PATTERN =
  /^([HVZ]Stack|Text|Image|Spacer|Circle|Ellipse|AccessoryWidgetBackground)View$/;

const { renderNodes } = createIosRuntime(IosWidget);

function renderContent(content: WidgetContent, environment: Partial<WidgetEnvironment>, isNightMode = false) {
  return renderNodes(createIosWidgetProps(content, isNightMode), environment);
}

function listModifierTypes(nodes: readonly SwiftUiNode[]): string[] {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).map(({ $type }) => $type);
}

function isPropertyList(value: unknown): boolean {
  if (typeof value === 'object') return value !== null && Object.values(value).every(isPropertyList);
  return ['string', 'number', 'boolean'].includes(typeof value);
}

describe.each(WIDGET_STATES)('iOS widget with %s', (_, getContent) => {
  let content: WidgetContent;
  beforeAll(async () => {
    content = await getContent();
  });

  it('has props that UserDefaults can store', () => {
    expect(isPropertyList(createIosWidgetProps(content, false))).toBe(true);
  });

  describe.each(SIZES)('%s', (size, widgetFamily) => {
    it('shows its texts', () => {
      const texts = renderContent(content, { widgetFamily }).flatMap(({ props }) => props.text ?? []);

      expect(texts).toEqual(listExpectedTexts(content)[size]);
    });

    it('uses only views that the extension draws', () => {
      const nodes = renderContent(content, { widgetFamily });

      expect(nodes.filter(({ type }) => !SUPPORTED_TYPE_PATTERN.test(type))).toEqual([]);
    });

    it('is one labelled link', () => {
      const [root] = renderContent(content, { widgetFamily });

      expect(root.props.modifiers).toContainEqual({ $type: 'widgetURL', url: content.url });
      expect(root.props.modifiers).toContainEqual({
        $type: 'accessibilityLabel',
        label: content.accessibilityLabel,
      });
    });
  });

  it.each(['systemSmall', 'systemMedium'] as const)(
    'has no green or blue in night mode as %s',
    (widgetFamily) => {
      expect(listGreenBlueDigits(renderContent(content, { widgetFamily }, true))).toEqual(['0000']);
    },
  );
});

describe('iOS widget', () => {
  const buildSydneyCrescent = () => buildContent(SYDNEY, '2027-01-12T09:00:00Z');

  it('renders the placeholder, whose props are empty', () => {
    expect(listModifierTypes(renderNodes({}, { widgetFamily: 'systemSmall' }))).toEqual([
      'containerBackground',
    ]);
  });

  it.each([
    ['background', 16, undefined],
    ['containerBackground', 17, { top: 16, bottom: 16, leading: 16, trailing: 16 }],
  ])('draws its gradient with %s on iOS %d', (modifierType, _, widgetContentMargins) => {
    const nodes = renderContent(EXPIRED_CONTENT, { widgetFamily: 'systemSmall', widgetContentMargins });

    expect(listModifierTypes(nodes)).toContain(modifierType);
  });

  it('shows the icon of an event on the Lock Screen', async () => {
    const nodes = renderContent(await buildContent(MOAB, '2027-08-12T20:00:00Z'), {
      widgetFamily: 'accessoryCircular',
    });

    expect(nodes.flatMap(({ props }) => props.systemName ?? [])).toEqual(['sparkles']);
  });

  it('lights the left half of a southern waxing Moon on the Lock Screen', async () => {
    const nodes = renderContent(await buildSydneyCrescent(), { widgetFamily: 'accessoryCircular' });

    const litHalf = nodes.find((node) => listModifierTypes([node]).includes('clipped'));

    expect(litHalf?.props.modifiers).toContainEqual({
      $type: 'frame',
      width: 14,
      height: 28,
      alignment: 'leading',
    });
  });

  it('draws the phase as opacity on a tinted Home Screen', async () => {
    const nodes = renderContent(await buildSydneyCrescent(), {
      widgetFamily: 'systemMedium',
      widgetRenderingMode: 'accented',
    });

    expect(listModifierTypes(nodes)).toContain('luminanceToAlpha');
  });
});
