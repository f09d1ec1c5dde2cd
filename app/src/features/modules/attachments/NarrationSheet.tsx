import { getLanguage } from '@lanyard/domain/languages';
import { listLanguages } from '@lanyard/domain/modules/draftContent';
import type { SourceText } from '@lanyard/domain/modules/sourceTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { formatDuration } from '../../../i18n/formatDuration';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { useUploadQueue } from '../../media/UploadQueueProvider';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';
import { useNarrationPlayback } from './useNarrationPlayback';
import { useNarrationRecorder } from './useNarrationRecorder';

export interface NarrationProps {
  session: DraftSession;
  /** The texts to read aloud. */
  sources: SourceText[];
  narrationKeys: Record<string, string>;
  onChange: (narrationKeys: Record<string, string>) => void;
}

/** Mount it only while it is open: it holds the recorder. */
export function NarrationSheet({
  session,
  sources,
  narrationKeys,
  onChange,
  onClose,
}: NarrationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const uploadQueue = useUploadQueue();
  const content = useDraftContent(session, (draftContent) => draftContent);
  const [language, setLanguage] = useState(content.sourceLanguage);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { [language]: mediaKey = null, ...otherKeys } = narrationKeys;

  function replaceNarration(newKey: string | null) {
    onChange(newKey === null ? otherKeys : { ...otherKeys, [language]: newKey });
    if (mediaKey) void uploadQueue.discard(mediaKey);
  }

  const playback = useNarrationPlayback(mediaKey);
  const { status, durationMs, startRecording, stopRecording } = useNarrationRecorder(replaceNarration);
  const isRecording = status === 'recording';

  function closeSheet() {
    if (isRecording) void stopRecording().then(onClose);
    else if (status === 'idle') onClose();
  }

  function deleteRecording() {
    setIsConfirmingDelete(false);
    playback.pause();
    replaceNarration(null);
  }

  function toggleRecording() {
    playback.pause();
    void (isRecording ? stopRecording() : startRecording());
  }

  const idleLabel = t(mediaKey ? 'modules.narration.recordAgain' : 'modules.narration.record');
  const footer = (
    <>
      {isRecording && (
        <Row justify="center">
          <StatusChip
            tone="danger"
            icon="record-circle-outline"
            label={t('modules.narration.recording', { duration: formatDuration(durationMs / 1000) })}
          />
        </Row>
      )}
      {mediaKey && status === 'idle' && (
        <Row wrap justify="space-between">
          <Button
            compact
            variant="secondary"
            icon={playback.isPlaying ? 'pause' : 'play'}
            label={t(playback.isPlaying ? 'modules.narration.pause' : 'modules.narration.play')}
            disabled={!playback.isAvailable}
            onPress={playback.isPlaying ? playback.pause : playback.play}
          />
          <IconButton
            icon="trash-can-outline"
            color="dangerText"
            accessibilityLabel={t('modules.narration.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Row>
      )}
      <Button
        icon={isRecording ? 'stop' : 'microphone-outline'}
        label={isRecording ? t('modules.narration.stop') : idleLabel}
        loading={status === 'starting' || status === 'saving'}
        onPress={toggleRecording}
      />
    </>
  );

  return (
    <Sheet visible title={t('modules.narration.title')} onClose={closeSheet} footer={footer}>
      <AppText color="textSecondary">{t('modules.narration.hint')}</AppText>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('common.language')}>
        {listLanguages(content).map((code) => (
          <ChoiceChip
            key={code}
            label={getLanguage(code).englishName}
            icon={narrationKeys[code] ? 'microphone' : undefined}
            selected={code === language}
            disabled={status !== 'idle'}
            onPress={() => setLanguage(code)}
          />
        ))}
      </Row>
      <Stack gap="xs" style={styles.script}>
        {sources.map(({ key, text }, index) => {
          const translatedText = content.translations[language]?.texts[key]?.text;
          return (
            <AppText
              key={key}
              variant={index === 0 ? 'cardTitle' : 'bodyLarge'}
              language={translatedText ? language : content.sourceLanguage}
            >
              {translatedText || text}
            </AppText>
          );
        })}
      </Stack>
      <ConfirmDialog
        destructive
        visible={isConfirmingDelete}
        title={t('modules.narration.deleteTitle')}
        message={t('modules.narration.deleteMessage', { language: getLanguage(language).englishName })}
        confirmLabel={t('common.delete')}
        onConfirm={deleteRecording}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  script: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
});
