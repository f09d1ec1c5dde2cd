import { MAX_DRAFT_TEXT_LENGTH } from '@lanyard/domain/entities/moduleDraft';
import { findChangedNumbers } from '@lanyard/domain/modules/numbers';
import { hashSourceText, type SourceText } from '@lanyard/domain/modules/sourceTexts';
import { getTextStatus, setTranslatedTexts } from '@lanyard/domain/modules/translations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Stack } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { sizes, spacing } from '../../../theme/spacing';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';

/** A translation is often longer than its source, so its field starts taller. */
const FIELD_HEIGHT_RATIO = 1.4;

interface TranslationFieldProps {
  session: DraftSession;
  language: string;
  source: SourceText;
  label: string;
  isSideBySide: boolean;
}

export function TranslationField({ session, language, source, label, isSideBySide }: TranslationFieldProps) {
  const { t } = useTranslation();
  const [sourceHeight, setSourceHeight] = useState(0);
  const { entry, sourceLanguage } = useDraftContent(session, (content) => ({
    entry: content.translations[language]?.texts[source.key],
    sourceLanguage: content.sourceLanguage,
  }));
  const text = entry?.text ?? '';
  const status = getTextStatus(entry, hashSourceText(source.text));
  const changedNumbers = status === 'current' ? findChangedNumbers(source.text, text) : [];

  function setText(newText: string) {
    session.edit((content) => setTranslatedTexts(content, language, [source], { [source.key]: newText }));
  }

  return (
    <Stack gap="sm">
      <Stack gap="sm" style={isSideBySide && styles.columns}>
        <Stack style={isSideBySide && styles.source}>
          <AppText
            color="textSecondary"
            language={sourceLanguage}
            onLayout={(event) => setSourceHeight(event.nativeEvent.layout.height)}
          >
            {source.text}
          </AppText>
        </Stack>
        <Stack style={isSideBySide && styles.translation}>
          <TextField
            multiline
            hideLabel
            label={label}
            placeholder={t('modules.review.placeholder')}
            language={language}
            value={text}
            maxLength={MAX_DRAFT_TEXT_LENGTH}
            onChangeText={setText}
            style={{ minHeight: Math.max(sizes.input, sourceHeight * FIELD_HEIGHT_RATIO + spacing.xxl) }}
          />
        </Stack>
      </Stack>
      {status === 'outdated' && (
        <Banner
          tone="danger"
          icon="history"
          message={t('modules.review.outdated')}
          action={{ label: t('modules.review.stillCorrect'), onPress: () => setText(text) }}
        />
      )}
      {changedNumbers.length > 0 && (
        <Banner
          tone="warning"
          message={t('modules.review.changedNumbers', { numbers: changedNumbers.join(', ') })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  source: { flex: 4, paddingTop: spacing.md },
  translation: { flex: 5 },
});
