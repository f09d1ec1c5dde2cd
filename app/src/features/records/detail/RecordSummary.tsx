import type { RecordDetail } from '@lanyard/domain/api/records';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { PictureTile } from '../../../components/PictureTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../i18n/useFormatters';

function RecordStatusChip({ detail: { completion, findings } }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  if (findings.length > 0) {
    return <StatusChip tone="danger" icon="shield-alert-outline" label={t('records.detail.unverified')} />;
  }
  if (completion.status === 'revoked') {
    return <StatusChip tone="danger" icon="cancel" label={t('records.detail.revoked')} />;
  }
  return <StatusChip tone="success" icon="check-decagram" label={t('records.detail.verified')} />;
}

export function RecordSummary({ detail }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { workerName, companyName, moduleTitle, pictureId, version, completedDate, scorePct } =
    detail.completion;
  const displayName = workerName ?? t('records.erasedPerson');

  return (
    <Card>
      <Row>
        <Avatar name={displayName} size={56} />
        <Stack fill gap="none">
          <AppText role="heading" aria-level={2} variant="heading">
            {displayName}
          </AppText>
          {companyName ? <AppText color="textMuted">{companyName}</AppText> : null}
        </Stack>
      </Row>
      <Divider />
      <Row>
        <PictureTile pictureId={pictureId} size={56} />
        <Stack fill gap="none">
          <AppText variant="cardTitle">{moduleTitle}</AppText>
          <AppText color="textMuted">
            {t('records.detail.versionAndDate', { version, date: formatDate(completedDate) })}
          </AppText>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <RecordStatusChip detail={detail} />
        <StatusChip
          tone="neutral"
          icon="clipboard-check-outline"
          label={t('records.detail.score', { scorePct })}
        />
      </Row>
    </Card>
  );
}
