import type { RecordDetail } from '@lanyard/domain/api/records';
import { getLanguage } from '@lanyard/domain/languages';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { showToast } from '../../../components/showToast';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';

function useOpenFile() {
  const { mediaStore } = useServices();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: async (fileKey: string) => openURL(await mediaStore.getUrl(fileKey)),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  }).mutate;
}

export function ContentSection({ detail, isAdmin }: { detail: RecordDetail; isAdmin: boolean }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const openFile = useOpenFile();
  const { completion, version } = detail;
  const { translationState } = completion;

  return (
    <>
      <SectionTitle title={t('records.detail.content')} />
      <Card>
        <DetailRow
          label={t('records.detail.language')}
          value={getLanguage(completion.language).englishName}
        />
        <DetailRow
          label={t('records.detail.translation')}
          value={t(`records.detail.translationStates.${translationState}`)}
          valueColor={translationState === 'machine' ? 'warningText' : undefined}
        />
        {version && (
          <>
            <DetailRow
              label={t('records.detail.published', { version: completion.version })}
              value={formatInstant(version.publishedAt, 'long', completion.timeZone)}
            />
            <DetailRow
              label={t('records.detail.passMark')}
              value={t('records.detail.percentage', { value: version.passMark })}
            />
            {version.sourceDocuments.length === 0 && (
              <DetailRow label={t('records.detail.sourceDocument')} value={t('common.none')} />
            )}
            {version.sourceDocuments.map(({ id, fileName, fileKey }) => (
              <ListRow
                key={id}
                pictureId="document"
                title={fileName}
                subtitle={t('records.detail.sourceDocument')}
                onPress={isAdmin ? () => openFile(fileKey) : undefined}
              />
            ))}
          </>
        )}
      </Card>
    </>
  );
}
