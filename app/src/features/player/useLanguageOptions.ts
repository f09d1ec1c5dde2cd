import { getLanguage } from '@lanyard/domain/languages';
import { useTranslation } from 'react-i18next';
import { usePlayer } from './PlayerContext';

/** Returns the module's languages as options, with `firstLanguage` first where the module has it. */
export function useLanguageOptions(firstLanguage?: string) {
  const { t } = useTranslation();
  const { languages, translationStates } = usePlayer().content;
  return [...languages]
    .sort((first, second) => Number(second === firstLanguage) - Number(first === firstLanguage))
    .map((code) => {
      const { nativeName, englishName } = getLanguage(code);
      const notes = [
        englishName !== nativeName && englishName,
        translationStates[code] === 'machine' && t('player.language.machine'),
      ];
      return { value: code, label: nativeName, description: notes.filter(Boolean).join(' · ') };
    });
}
