import { Skia } from '@shopify/react-native-skia';
import type { JSX } from 'react';

import type { WidgetContent } from '@/core/widgets/widgetSchema';
import { getWidgetColors } from '@/theme/widgetStyle';
import { AndroidWidget } from '@/widgets/AndroidWidget';
import { createMoonSvg } from '@/widgets/moonSvg';
import { listExpectedTexts, listGreenBlueDigits, WIDGET_STATES } from '@test/support/widgetTimelines';

interface WidgetNode {
  readonly type: string;
  readonly props: { readonly text?: string; readonly fontFamily?: string };
  readonly children: readonly WidgetNode[];
}

const { buildWidgetTree } = jest.requireActual<{ buildWidgetTree(element: JSX.Element): WidgetNode }>(
  'react-native-android-widget/lib/commonjs/api/build-widget-tree',
);

function flattenNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(flattenNodes)];
}

function isGlyph({ type, props }: WidgetNode): boolean {
  return type === 'SvgWidget' || props.fontFamily === 'Ionicons';
}

function listTexts(root: WidgetNode): string[] {
  return flattenNodes(root)
    .filter((node) => !isGlyph(node))
    .flatMap(({ props }) => props.text ?? []);
}

describe.each(WIDGET_STATES)('Android widget with %s', (_, getContent) => {
  let content: WidgetContent;
  beforeAll(async () => {
    content = await getContent();
  });

  describe.each([
    ['small', 160],
    ['medium', 330],
  ] as const)('%s', (size, widthDp) => {
    function buildTree({ isNightMode = false, heightDp = 170 } = {}): WidgetNode {
      return buildWidgetTree(<AndroidWidget {...{ content, isNightMode, widthDp, heightDp }} />);
    }

    it('shows its texts', () => {
      const overline = content.overline.toUpperCase();

      expect(listTexts(buildTree())).toEqual(listExpectedTexts({ ...content, overline })[size]);
    });

    it('omits the note and the place at the minimum height', () => {
      const changes = { overline: content.overline.toUpperCase(), note: undefined, placeName: undefined };

      expect(listTexts(buildTree({ heightDp: 110 }))).toEqual(
        listExpectedTexts({ ...content, ...changes })[size],
      );
    });

    it('shows one glyph', () => {
      expect(flattenNodes(buildTree()).filter(isGlyph)).toHaveLength(1);
    });

    it('is one labelled link', () => {
      expect(buildTree().props).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: content.url },
        accessibilityLabel: content.accessibilityLabel,
      });
    });

    it('has no green or blue in night mode', () => {
      expect(listGreenBlueDigits(buildTree({ isNightMode: true }))).toEqual(['0000']);
    });
  });
});

describe('createMoonSvg', () => {
  it.each([
    ['right', -1, []],
    ['right', -0.5, [40]],
    ['left', -0.5, [-40]],
    ['left', 0, [-40, -10]],
    ['right', 0.5, [-10, 10, 40]],
    ['left', 0.5, [-40, -10, 10]],
    ['left', 1, [-40, -10, 10, 40]],
  ] as const)(
    'with litSide %s and terminatorWidth %d lights the equator at x = %j',
    (litSide, terminatorWidth, expectedXs) => {
      const svg = createMoonSvg({ name: '', detail: '', litSide, terminatorWidth }, getWidgetColors(false));

      const litPath = Skia.Path.MakeFromSVGString(/ d="([^"]+)"/.exec(svg)![1])!;

      expect([-40, -10, 10, 40].filter((x) => litPath.contains(x, 1))).toEqual(expectedXs);
    },
  );
});
