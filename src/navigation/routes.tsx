import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '@/components/Overlay';
import { useAppStore } from '@/hooks/useApp';
import { CalendarScreen } from '@/screens/CalendarScreen';
import { ChartScreen } from '@/screens/ChartScreen';
import { ChartsScreen } from '@/screens/ChartsScreen';
import { CoordinatesScreen } from '@/screens/CoordinatesScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { DarkPlacesScreen } from '@/screens/DarkPlacesScreen';
import { EventDetailScreen } from '@/screens/EventDetailScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PlacePickerScreen } from '@/screens/PlacePickerScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { RemindersScreen } from '@/screens/RemindersScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SkyScreen } from '@/screens/SkyScreen';
import { SkySearchScreen } from '@/screens/SkySearchScreen';
import { TermsScreen } from '@/screens/TermsScreen';
import { WidgetsScreen } from '@/screens/WidgetsScreen';

import { TabBar } from './TabBar';
import { useTransitionOptions } from './useTransitionOptions';

function useHasCompletedOnboarding(): boolean {
  return useAppStore('settings', (settings) => settings.hasCompletedOnboarding);
}

function useIsOnboarding(): boolean {
  return !useHasCompletedOnboarding();
}

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { Sky: SkyScreen, Calendar: CalendarScreen, Charts: ChartsScreen, Settings: SettingsScreen },
});

/** Each route takes its parameter types from the `StaticScreenProps` of its screen. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Onboarding: { screen: OnboardingScreen, if: useIsOnboarding },
    Tabs: { screen: Tabs, if: useHasCompletedOnboarding },
    // From iOS 26 a swipe anywhere goes back, which would compete with panning the photo.
    Chart: { screen: ChartScreen, options: { fullScreenGestureEnabled: false } },
    Coordinates: CoordinatesScreen,
    Credits: CreditsScreen,
    DarkPlaces: DarkPlacesScreen,
    EventDetail: EventDetailScreen,
    Paywall: PaywallScreen,
    PlacePicker: PlacePickerScreen,
    Privacy: PrivacyScreen,
    Reminders: RemindersScreen,
    SkySearch: SkySearchScreen,
    Terms: TermsScreen,
    Widgets: WidgetsScreen,
  },
}).with(function StackWithTransitions({ Navigator }) {
  return <Navigator screenOptions={useTransitionOptions()} />;
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
