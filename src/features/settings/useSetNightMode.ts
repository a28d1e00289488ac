import { useApp } from '@/hooks/useApp';

/** Returns a function that sets night mode and records its use. */
export function useSetNightMode(): (nightMode: boolean) => void {
  const { stores, recordUsage } = useApp();
  return (nightMode) => {
    stores.settings.getState().updateSettings({ nightMode });
    if (nightMode) recordUsage('settings.enableNightMode');
  };
}
