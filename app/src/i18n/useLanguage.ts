import { getTextDirection } from '@lanyard/domain/languages';
import { useTranslation } from 'react-i18next';

/** Returns the language that the interface is in now. A person's choice is `profile.preferredLanguage`. */
export function useLanguage() {
  const { language } = useTranslation().i18n;
  return { language, direction: getTextDirection(language) };
}
