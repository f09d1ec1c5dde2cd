import type { RecordDetail } from '@lanyard/domain/api/records';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../i18n/useFormatters';

export function RetentionSection({ detail: { completion, checkpoint } }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatters();
  const checkpointText = checkpoint
    ? t('records.detail.checkpointValue', {
        sequence: checkpoint.sequence,
        date: formatInstant(checkpoint.createdAt, 'long', completion.timeZone),
      })
    : t('records.detail.checkpointPending');

  return (
    <>
      <SectionTitle title={t('records.detail.retention')} />
      <Card>
        <DetailRow label={t('records.detail.retainUntil')} value={formatDate(completion.retainUntil)} />
        <DetailRow label={t('records.detail.checkpoint')} value={checkpointText} />
        <Divider />
        <DetailRow icon="shield-lock-outline" label={t('records.detail.retentionNote')} />
        <AppText variant="caption" color="textMuted" selectable>
          {t('records.detail.recordId', { id: completion.id })}
        </AppText>
      </Card>
    </>
  );
}
