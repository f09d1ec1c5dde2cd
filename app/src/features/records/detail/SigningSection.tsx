import type { RecordDetail } from '@lanyard/domain/api/records';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../i18n/useFormatters';
import { SignatureImage } from '../SignatureImage';

/** Five decimal places are about one metre. */
const COORDINATE_DIGITS = 5;

export function SigningSection({ detail, isAdmin }: { detail: RecordDetail; isAdmin: boolean }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { completion, signature } = detail;
  const { location, timeZone } = completion;
  const coordinates =
    location && [location.lat, location.lng].map((value) => value.toFixed(COORDINATE_DIGITS));

  return (
    <>
      <SectionTitle title={t('records.detail.signing')} />
      <Card>
        <AppText variant="cardTitle" align="center" language={completion.language}>
          {completion.declaration}
        </AppText>
        {signature && <SignatureImage content={signature} signerName={completion.workerName ?? ''} />}
        {signature?.type === 'typed' && (
          <AppText variant="caption" color="textMuted" align="center">
            {t('records.detail.typedSignature')}
          </AppText>
        )}
        {!isAdmin && <DetailRow icon="lock-outline" label={t('records.detail.adminOnly')} />}
        <Divider />
        <DetailRow
          label={t('records.detail.deviceTime')}
          value={formatInstant(completion.signedAt, 'dateTime', timeZone)}
        />
        <DetailRow
          label={t('records.detail.serverTime')}
          value={formatInstant(completion.receivedAt, 'dateTime', timeZone)}
        />
        <DetailRow label={t('records.detail.timeZone')} value={timeZone.replaceAll('_', ' ')} />
        <DetailRow
          label={t('records.detail.location')}
          value={coordinates?.join(', ') ?? t('records.detail.noLocation')}
          selectable={location !== null}
        />
        {completion.isClockFlagged && (
          <Banner tone="warning" icon="clock-alert-outline" message={t('records.detail.clockFlagged')} />
        )}
      </Card>
    </>
  );
}
