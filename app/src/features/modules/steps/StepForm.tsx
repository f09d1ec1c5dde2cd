import type { DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { TEXT_LIMITS } from '@lanyard/domain/modules/draftContent';
import { listStepTexts } from '@lanyard/domain/modules/sourceTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { sizes, spacing } from '../../../theme/spacing';
import { UploadStatus } from '../../media/UploadStatus';
import { NarrationButton, NarrationUploads } from '../attachments/NarrationButton';
import { VisualSheets, type VisualSheetName } from '../attachments/VisualSheets';
import { VideoPreview, VisualTile } from '../attachments/VisualTile';
import type { ItemFormProps } from '../editor/ItemCardProps';
import { ItemToolbar } from '../editor/ItemToolbar';
import { SourceTextField } from '../editor/SourceTextField';
import { SourcePassage } from './SourcePassage';

export function StepForm({
  session,
  item: step,
  language,
  showsMissingText,
  commands,
  onChange,
  onCollapse,
}: ItemFormProps<DraftStep>) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<VisualSheetName | null>(null);
  const isNarrow = useIsNarrowScreen();
  const narration = {
    narrationKeys: step.narrationKeys,
    onChange: (narrationKeys: DraftStep['narrationKeys']) => onChange(() => ({ narrationKeys })),
  };

  return (
    <Card highlighted>
      <Row gap="none" align="flex-start" style={styles.header}>
        <Row fill wrap gap={isNarrow ? 'sm' : 'md'}>
          <Touchable aria-label={t('modules.steps.changeVisual')} onPress={() => setOpenSheet('sources')}>
            <VisualTile visual={step} size={isNarrow ? sizes.touchTarget : 84} />
          </Touchable>
          <Stack gap="none" align="flex-start" style={styles.mediaButtons}>
            <ChoiceChip
              icon="camera-outline"
              label={t('modules.media.photoOrVideo')}
              onPress={() => setOpenSheet('sources')}
            />
            <ChoiceChip
              icon="shape-outline"
              label={t('modules.media.library')}
              onPress={() => setOpenSheet('library')}
            />
          </Stack>
        </Row>
        <IconButton
          icon="chevron-up"
          color="textMuted"
          accessibilityLabel={t('modules.editor.collapse')}
          onPress={onCollapse}
        />
      </Row>
      {step.media?.type === 'video' && <VideoPreview mediaKey={step.media.key} />}
      <UploadStatus mediaKey={step.media?.key ?? null} onRemove={() => onChange(() => ({ media: null }))} />
      <SourceTextField
        kind="stepTitle"
        label={t('modules.texts.stepTitle')}
        value={step.title}
        language={language}
        showsMissingText={showsMissingText}
        onChangeText={(title) => onChange(() => ({ title }))}
      />
      <SourceTextField
        multiline
        kind="stepBody"
        label={t('modules.texts.stepBody')}
        placeholder={t('modules.steps.bodyPlaceholder')}
        characterLimit={TEXT_LIMITS.stepBody}
        value={step.body}
        language={language}
        showsMissingText={showsMissingText}
        onChangeText={(body) => onChange(() => ({ body }))}
      />
      <SourcePassage step={step} onDismiss={() => onChange(() => ({ source: null }))} />
      <NarrationUploads {...narration} />
      <ItemToolbar commands={commands}>
        <NarrationButton session={session} sources={listStepTexts(step)} {...narration} />
      </ItemToolbar>
      <VisualSheets
        allowsVideo
        visual={step}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onChange={(visual) => onChange(() => visual)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -spacing.md, marginVertical: -spacing.xs },
  mediaButtons: { maxWidth: '100%' },
});
