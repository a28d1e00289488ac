import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';

/** Asks for the user's own place. `message` says why the screen needs it. */
export function NoPlaceState({ message }: { message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="location-outline"
      title="Where are you?"
      message={message}
      action={{
        label: 'Choose a place',
        onPress: () => navigation.navigate('PlacePicker', { purpose: 'own' }),
      }}
    />
  );
}
