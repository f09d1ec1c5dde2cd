import { LIMITS } from '@lanyard/domain/limits';
import type { LanguageSuggestion } from '@lanyard/domain/modules/suggestLanguages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/OptionSheet';

interface AddLanguagesSheetProps {
  suggestions: LanguageSuggestion[];
  /** The languages that the module has already, the source language included. */
  existingCount: number;
  onAdd: (languages: string[], method: 'ai' | 'manual') => void;
  onClose: () => void;
}

export function AddLanguagesSheet({ suggestions, existingCount, onAdd, onClose }: AddLanguagesSheetProps) {
  const { t } = useTranslation();
  const [selectedCodes, setSelectedCodes] = useState<string[]>([]);
  const limit = LIMITS.module.languageCount;
  const isOverLimit = existingCount + selectedCodes.length > limit;
  const isDisabled = selectedCodes.length === 0 || isOverLimit;

  const options = suggestions.map(({ code, nativeName, englishName, memberCount }) => ({
    value: code,
    label: nativeName,
    description:
      memberCount > 0
        ? t('modules.translate.spokenBy', { language: englishName, count: memberCount })
        : englishName,
  }));

  function toggleLanguage(code: string) {
    setSelectedCodes((codes) =>
      codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code],
    );
  }

  return (
    <OptionSheet
      multiple
      title={t('modules.translate.add')}
      options={options}
      selectedValues={selectedCodes}
      onSelect={toggleLanguage}
      onClose={onClose}
      footer={
        <>
          {isOverLimit && (
            <Banner tone="danger" message={t('modules.findings.tooManyLanguages', { limit })} />
          )}
          <Button
            icon="creation"
            label={
              selectedCodes.length === 0
                ? t('modules.translate.start')
                : t('modules.translate.startSelected', { count: selectedCodes.length })
            }
            disabled={isDisabled}
            onPress={() => onAdd(selectedCodes, 'ai')}
          />
          <Button
            variant="text"
            label={t('modules.translate.byHand')}
            disabled={isDisabled}
            onPress={() => onAdd(selectedCodes, 'manual')}
          />
        </>
      }
    />
  );
}
