import { LegalDocument } from '@/features/settings/LegalDocument';
import { PRIVACY_TEXT } from '@/features/settings/privacyText';

export function PrivacyScreen() {
  return <LegalDocument {...PRIVACY_TEXT} />;
}
