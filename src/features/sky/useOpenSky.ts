import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any pushed screens and opens the Sky tab. */
export function useOpenSky(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Sky' }, { pop: true });
}
