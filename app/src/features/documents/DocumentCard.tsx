import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import type { DocumentSummary } from './usePendingDocument';

export function DocumentCard({ document, onRemove }: { document: DocumentSummary; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { fileName, mime, sizeBytes, pageCount } = document;
  const pageLabel = pageCount === null ? [] : [t('documents.pageCount', { count: pageCount })];

  return (
    <Card padding="list">
      <ListRow
        title={fileName}
        subtitle={[...pageLabel, formatSize(sizeBytes)].join(' · ')}
        pictureId={mime.startsWith('image/') ? 'camera' : 'document'}
        action={
          onRemove && (
            <IconButton icon="close" accessibilityLabel={t('documents.removeFile')} onPress={onRemove} />
          )
        }
      />
    </Card>
  );
}
