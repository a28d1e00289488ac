import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { describeDaylight } from '@/core/learning/daylightText';
import { describeEstimatedTimeZone } from '@/features/places/EstimatedTimeZoneBanner';
import { StaleLocationBanner } from '@/features/places/StaleLocationBanner';
import { useAppStore } from '@/hooks/useApp';

import { useSkyView } from '../map/skyViewContext';

/** Most important first. */
const NOTICE_IDS = ['staleLocation', 'noSensors', 'estimatedTimeZone', 'daylight'] as const;

type NoticeId = (typeof NOTICE_IDS)[number];

/** Shows the most important notice that applies and has not been dismissed. */
export function SkyNotices({ width }: { width: number }) {
  const { sky } = useSkyView();
  const isFixStale = useAppStore('location', (location) => location.isFixStale);
  const isSensorAvailable = useAppStore('sky', (state) => state.isSensorAvailable);
  const isIdle = useAppStore('sky', (state) => !state.preview && !state.guide && !state.selectedObject);
  const [dismissedIds, setDismissedIds] = useState<readonly NoticeId[]>([]);
  const daylightMessage = useMemo(() => describeDaylight(sky), [sky]);
  const createDismissHandler = (id: NoticeId) => () => setDismissedIds([...dismissedIds, id]);

  const banners = {
    staleLocation: isFixStale && <StaleLocationBanner onDismiss={createDismissHandler('staleLocation')} />,
    noSensors: !isSensorAvailable && (
      <Banner
        icon="hand-left-outline"
        title="No motion sensors"
        message="The map can’t follow this phone. Drag to look around instead."
        onDismiss={createDismissHandler('noSensors')}
      />
    ),
    estimatedTimeZone: sky.place.isTimeZoneEstimated && (
      <Banner
        icon="time-outline"
        tone="warning"
        {...describeEstimatedTimeZone(sky.place)}
        onDismiss={createDismissHandler('estimatedTimeZone')}
      />
    ),
    daylight: daylightMessage !== null && (
      <Banner icon="sunny-outline" message={daylightMessage} onDismiss={createDismissHandler('daylight')} />
    ),
  };
  const noticeId = NOTICE_IDS.find((id) => banners[id] && !dismissedIds.includes(id));
  return isIdle && noticeId ? <View style={{ width }}>{banners[noticeId]}</View> : null;
}
