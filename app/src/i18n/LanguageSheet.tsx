import { LANGUAGES } from '@lanyard/domain/languages';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../components/OptionSheet';

const OPTIONS = LANGUAGES.map(({ code, nativeName, englishName }) => ({
  value: code,
  label: nativeName,
  description: englishName,
}));

interface LanguageSheetProps {
  language: string;
  onSelect: (language: string) => void;
  onClose: () => void;
}

/** A searchable list of every language, by its native name. */
export function LanguageSheet({ language, onSelect, onClose }: LanguageSheetProps) {
  const { t } = useTranslation();

  function selectLanguage(code: string): void {
    onSelect(code);
    onClose();
  }

  return (
    <OptionSheet
      title={t('onboarding.languageTitle')}
      options={OPTIONS}
      selectedValues={[language]}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}
