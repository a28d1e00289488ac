import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { describeMagnitude } from '@/core/catalog/brightness';
import { describeSkyObject } from '@/core/catalog/description';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { type ChartOverlay, findChartObject } from '@/core/charts/chartOverlay';
import { formatSignedNumber } from '@/core/text/numberText';
import { useStartAim } from '@/features/sky/useStartAim';

interface Props {
  overlay: ChartOverlay;
  object: SkyObjectRef;
  onTopChange(top: number): void;
  onClose(): void;
}

export function ChartObjectSheet({ overlay, object, onTopChange, onClose }: Props) {
  const startAim = useStartAim();
  const { title, kindLine, subtitle, brightness, facts } = describeSkyObject(overlay.catalog, object);
  const magnitude = findChartObject(overlay, object)?.magnitude;
  return (
    <Sheet isModal={false} overline={kindLine} title={title} onTopChange={onTopChange} onClose={onClose}>
      <AppText tone="secondary">{facts ?? subtitle}</AppText>
      {magnitude !== undefined && (
        <AppText variant="secondary" tone="muted">
          <AppText variant="label">{brightness ?? describeMagnitude(magnitude)}</AppText>
          {` · magnitude ${formatSignedNumber(magnitude, 1)}`}
        </AppText>
      )}
      <Button
        label="Find it in the sky"
        icon="navigate-outline"
        variant="secondary"
        size="medium"
        onPress={() => startAim(object)}
      />
    </Sheet>
  );
}
