import type { RecordDetail } from '@lanyard/domain/api/records';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../i18n/useFormatters';
import { FindingRow } from '../FindingRow';

function RevocationNotice({ detail: { completion, revokedByName } }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  if (completion.revocation === null) return null;

  const date = formatInstant(completion.revocation.revokedAt, 'long', completion.timeZone);
  const title = revokedByName
    ? t('records.detail.revokedByTitle', { name: revokedByName, date })
    : t('records.detail.revokedTitle', { date });
  const message = completion.revocation.reason ?? t('records.detail.reasonErased');
  return <Banner tone="danger" icon="cancel" title={title} message={message} />;
}

/** What a reader must know before relying on the record. */
export function RecordNotices({ detail }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  const { completion, findings } = detail;

  if (findings.length > 0) {
    return (
      <>
        <Banner
          tone="danger"
          title={t('records.detail.failedTitle')}
          message={t('records.detail.failedMessage')}
        />
        <Card padding="list">
          {findings.map((finding) => (
            <FindingRow key={finding.recordType + finding.recordId} finding={finding} />
          ))}
        </Card>
      </>
    );
  }
  return (
    <>
      <RevocationNotice detail={detail} />
      <Banner
        tone={completion.status === 'revoked' ? 'neutral' : 'success'}
        icon="shield-check"
        title={t('records.detail.intactTitle')}
        message={t('records.detail.intactMessage')}
      />
      {completion.userId === null && <Banner tone="info" message={t('records.detail.erasedMessage')} />}
    </>
  );
}
