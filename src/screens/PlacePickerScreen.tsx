import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

type Props = StaticScreenProps<{ purpose: 'own' | 'browse' }>;

export function PlacePickerScreen({ route }: Props) {
  return (
    <Screen>
      <StackHeader title={route.params.purpose === 'own' ? 'My location' : 'Choose a place'} />
    </Screen>
  );
}
