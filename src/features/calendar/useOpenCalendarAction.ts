import { useNavigation } from '@react-navigation/native';

import type { LabeledAction } from '@/components/Banner';

/** The next action of an event that cannot be watched. */
export function useOpenCalendarAction(): LabeledAction {
  const navigation = useNavigation();
  return {
    label: 'Open Calendar',
    onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true }),
  };
}
