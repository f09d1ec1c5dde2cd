import { getLanguage } from '@lanyard/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useMyTraining } from '../../sync/useMyTraining';
import { usePlayer } from './PlayerContext';
import { useLanguageOptions } from './useLanguageOptions';

/** Shown before the first step when the module lacks the worker's language. */
export function LanguageChoiceView({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const { content, language, setLanguage, getText, onClose } = usePlayer();
  const options = useLanguageOptions(useMyTraining().data?.defaultLanguages[orgId]);
  const [chosenLanguage, setChosenLanguage] = useState<string>();
  const selectedLanguage = chosenLanguage ?? options[0]?.value ?? content.sourceLanguage;

  return (
    <Screen
      title={getText(content.title)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          icon="arrow-right"
          onPress={() => setLanguage(selectedLanguage)}
        />
      }
    >
      <EmptyState
        compact
        pictureId="globe"
        title={t('player.language.missingTitle', { language: getLanguage(language).nativeName })}
        message={t('player.language.missingMessage')}
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('common.language')}>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            label={label}
            description={description}
            language={value}
            selected={value === selectedLanguage}
            onPress={() => setChosenLanguage(value)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
