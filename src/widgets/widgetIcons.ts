import type { ImageProps } from '@expo/ui/swift-ui';

import type { IconName } from '@/components/Icon';
import type { WidgetIcon } from '@/core/widgets/widgetSchema';

interface PlatformIcons {
  /** An SF Symbol that iOS 16 has. The widget extension cannot use the app's icon font. */
  readonly symbolName: NonNullable<ImageProps['systemName']>;
  readonly iconName: IconName;
}

export const WIDGET_ICONS: Record<WidgetIcon, PlatformIcons> = {
  meteorShower: { symbolName: 'sparkles', iconName: 'sparkles' },
  eclipse: { symbolName: 'circle.lefthalf.filled', iconName: 'contrast' },
  opposition: { symbolName: 'sparkle', iconName: 'planet' },
  conjunction: { symbolName: 'moon.stars.fill', iconName: 'moon' },
  location: { symbolName: 'location', iconName: 'location-outline' },
  refresh: { symbolName: 'arrow.clockwise', iconName: 'refresh' },
};
