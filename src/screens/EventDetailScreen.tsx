import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import type { Place } from '@/core/places/place';

type EventDetailScreenProps = StaticScreenProps<{
  eventId: string;
  /** A browsed place. Without one, the event is shown for the user's own location. */
  place?: Place;
}>;

export function EventDetailScreen({ route }: EventDetailScreenProps) {
  return (
    <Screen>
      <TabHeader title={route.params.eventId} />
    </Screen>
  );
}
