import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ConnectReminderBanner } from '@/features/paywall/ConnectReminderBanner';
import { AboutSection } from '@/features/settings/AboutSection';
import { ObservingSection } from '@/features/settings/ObservingSection';
import { PremiumCard } from '@/features/settings/PremiumCard';
import { PurchasesSection } from '@/features/settings/PurchasesSection';
import { SkyStyleSection } from '@/features/settings/SkyStyleSection';
import { StarShapeSection } from '@/features/settings/StarShapeSection';
import { useApp } from '@/hooks/useApp';

export function SettingsScreen() {
  const { appVersion } = useApp().services.deviceInfo.details;
  return (
    <Screen>
      <TabHeader title="Settings" />
      <PremiumCard />
      <ConnectReminderBanner />
      <SkyStyleSection />
      <StarShapeSection />
      <ObservingSection />
      <PurchasesSection />
      <AboutSection />
      <AppText variant="caption" tone="muted" isCentered>
        Version {appVersion}
      </AppText>
    </Screen>
  );
}
