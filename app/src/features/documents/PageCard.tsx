import { parsePageText } from '@lanyard/domain/documents/pageText';
import type { DocumentPage } from '@lanyard/domain/entities/sourceDocument';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { StatusChip } from '../../components/StatusChip';
import { Toggle } from '../../components/Toggle';

const PREVIEW_LENGTH = 240;

interface PageCardProps {
  page: DocumentPage;
  isIncluded: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

function getPreview(text: string): string {
  return parsePageText(text)
    .flatMap((block) => (block.type === 'row' ? block.cells.flat() : block.text))
    .filter((paragraph) => paragraph.length > 2)
    .join(' · ')
    .slice(0, PREVIEW_LENGTH);
}

export function PageCard({ page, isIncluded, onToggle, onOpen }: PageCardProps) {
  const { t } = useTranslation();
  const number = page.pageNumber;
  const title = <AppText variant="cardTitle">{t('documents.page.title', { number })}</AppText>;

  if (page.text === '') {
    return (
      <Card>
        <Row wrap justify="space-between">
          {title}
          <StatusChip tone="warning" icon="text-box-remove-outline" label={t('documents.page.noText')} />
        </Row>
      </Card>
    );
  }
  return (
    <Card padding="list" gap="none">
      <Row wrap justify="space-between">
        {title}
        <Toggle
          compact
          label={t(isIncluded ? 'documents.page.included' : 'documents.page.leftOut')}
          accessibilityLabel={t('documents.page.include', { number })}
          value={isIncluded}
          onChange={onToggle}
        />
      </Row>
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {getPreview(page.text)}
      </AppText>
      <Row wrap justify="space-between">
        <Button
          variant="text"
          compact
          icon="text-box-search-outline"
          label={t('documents.page.read')}
          accessibilityLabel={t('documents.page.readLabel', { number })}
          onPress={onOpen}
        />
        {page.usedOcr && (
          <StatusChip tone="info" icon="text-recognition" label={t('documents.page.scanned')} />
        )}
      </Row>
    </Card>
  );
}
