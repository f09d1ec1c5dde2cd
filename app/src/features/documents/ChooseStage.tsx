import { documentKindSchema, type DocumentKind } from '@lanyard/domain/entities/sourceDocument';
import { LIMITS } from '@lanyard/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { useMediaErrorMessage } from '../media/useMediaErrorMessage';
import { DocumentCard } from './DocumentCard';
import { PickerErrorBanner } from './PickerErrorBanner';
import { StageScreen } from './StageScreen';
import { useDocumentPicker } from './useDocumentPicker';
import { useIsCompactStage } from './useIsCompactStage';
import type { CheckedFile } from './usePendingDocument';

interface ChooseStageProps {
  onUpload: (file: CheckedFile, kind: DocumentKind) => Promise<void>;
}

function KindForm({
  file,
  onUpload,
  onRemove,
}: ChooseStageProps & { file: CheckedFile; onRemove: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useMediaErrorMessage();
  const [kind, setKind] = useState<DocumentKind>('swms');
  const upload = useMutation({ mutationFn: () => onUpload(file, kind) });

  return (
    <StageScreen
      stage="choose"
      footer={
        <Button
          label={t('documents.choose.upload')}
          icon="cloud-upload-outline"
          loading={upload.isPending}
          onPress={() => upload.mutate()}
        />
      }
    >
      <DocumentCard document={file} onRemove={onRemove} />
      {upload.error && <Banner tone="danger" message={getErrorMessage(upload.error)} />}
      <SectionTitle title={t('documents.choose.kindQuestion')} />
      <Stack gap="sm" role="radiogroup" aria-label={t('documents.choose.kindQuestion')}>
        {documentKindSchema.options.map((option) => (
          <OptionRow
            key={option}
            label={t(`documents.kinds.${option}.label`)}
            description={t(`documents.kinds.${option}.description`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Stack>
    </StageScreen>
  );
}

export function ChooseStage({ onUpload }: ChooseStageProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { file, pickFile, clearFile, isChecking, error } = useDocumentPicker();
  const isCompact = useIsCompactStage();

  if (file) return <KindForm file={file} onUpload={onUpload} onRemove={clearFile} />;
  return (
    <StageScreen
      stage="choose"
      footer={
        <Stack gap="sm">
          <Button
            variant="secondary"
            label={t('documents.choose.photograph')}
            icon="camera-outline"
            disabled={isChecking}
            onPress={() => pickFile('camera')}
          />
          <Button
            label={t('documents.choose.pickFile')}
            icon="file-document-outline"
            loading={isChecking}
            onPress={() => pickFile('files')}
          />
        </Stack>
      }
    >
      {error && <PickerErrorBanner error={error} />}
      <EmptyState
        compact={isCompact}
        pictureId="documents"
        title={t('documents.choose.title')}
        message={t('documents.choose.message', {
          maxSize: formatSize(LIMITS.document.sizeBytes),
          maxPageCount: LIMITS.document.pageCount,
        })}
      />
    </StageScreen>
  );
}
