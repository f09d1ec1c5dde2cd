import { getLanguage } from '@lanyard/domain/languages';
import type { PassportEntry } from '@lanyard/domain/passport/passport';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { QueryContent } from '../../data/QueryContent';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { CertificateButton } from './CertificateButton';
import { EntrySignature } from './EntrySignature';
import { EntryStatusChip, STATUS_STYLES } from './EntryStatusChip';
import { useEntryText } from './useEntryText';
import { usePassport } from './usePassport';

function EntrySummary({ entry: { completion, status } }: { entry: PassportEntry }) {
  const { t } = useTranslation();
  const { getTitle } = useEntryText();
  const reason = completion.revocation?.reason;

  return (
    <Card>
      <Row>
        <PictureTile pictureId={completion.pictureId} size={72} />
        <Stack fill gap="xs">
          <AppText role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.4}>
            {getTitle(completion)}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={1.4}>
            {completion.organisationName}
          </AppText>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <EntryStatusChip status={status} />
        {completion.isSelfIssued && (
          <StatusChip tone="warning" icon="account-alert-outline" label={t('passport.selfIssued')} />
        )}
      </Row>
      {status !== 'current' && (
        <Banner tone={STATUS_STYLES[status].tone} message={t(`passport.entry.explanation.${status}`)} />
      )}
      {reason ? (
        <AppText color="textSecondary">{t('passport.entry.revokedReason', { reason })}</AppText>
      ) : null}
    </Card>
  );
}

function EntryFacts({ entry: { completion, status, validUntil } }: { entry: PassportEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card>
      <DetailRow label={t('passport.entry.completed')} value={formatDate(completion.completedDate)} />
      {(validUntil !== null || status === 'current') && (
        <DetailRow
          label={t('passport.entry.validUntil')}
          value={validUntil ? formatDate(validUntil) : t('passport.entry.noExpiry')}
          valueColor={status === 'expired' ? 'dangerText' : undefined}
        />
      )}
      <DetailRow label={t('passport.entry.score')} value={`${completion.scorePct}%`} />
      <DetailRow label={t('passport.entry.version')} value={String(completion.version)} />
      <DetailRow label={t('common.language')} value={getLanguage(completion.language).nativeName} />
      {completion.siteName !== null && (
        <DetailRow label={t('passport.entry.site')} value={completion.siteName} />
      )}
    </Card>
  );
}

function EntryContent({ entry }: { entry: PassportEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { completion } = entry;

  return (
    <>
      <EntrySummary entry={entry} />
      <EntryFacts entry={entry} />
      <SectionTitle title={t('passport.entry.signatureTitle')} />
      <EntrySignature completion={completion} />
      <DetailRow
        icon="shield-lock-outline"
        label={t('passport.entry.keptUntil', { date: formatDate(completion.retainUntil) })}
      />
    </>
  );
}

export function PassportEntryScreen({ navigation, route }: RootScreenProps<'PassportEntry'>) {
  const { t } = useTranslation();
  const result = usePassport();
  const entries = result.data ? [...result.data.currentEntries, ...result.data.otherEntries] : [];
  const entry = entries.find(({ completion }) => completion.id === route.params.completionId);

  return (
    <Screen
      title={t('passport.entry.title')}
      onBack={() => navigation.goBack()}
      footer={entry && entry.status !== 'unverified' && <CertificateButton completion={entry.completion} />}
    >
      <QueryContent result={result}>
        {() =>
          entry ? (
            <EntryContent entry={entry} />
          ) : (
            <EmptyState pictureId="magnifier" title={t('passport.entry.missingTitle')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
