import { LegalDocument } from '@/features/settings/LegalDocument';
import { TERMS_TEXT } from '@/features/settings/termsText';

export function TermsScreen() {
  return <LegalDocument {...TERMS_TEXT} />;
}
