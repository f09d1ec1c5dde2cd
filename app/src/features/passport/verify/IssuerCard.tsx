import { formatAbn } from '@lanyard/domain/organisation/abn';
import type { Issuer, VerifiedRecord } from '@lanyard/domain/passport/verification';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/spacing';
import { EntryStatusChip } from '../EntryStatusChip';
import { useEntryText } from '../useEntryText';
import { VerifiedTick } from '../VerifiedTick';

function RecordRow({ record }: { record: VerifiedRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatValidity } = useEntryText();
  const { status, isSelfIssued, otherName } = record;
  const isCurrent = status === 'current';
  const lines = [
    t('passport.verify.completed', { date: formatDate(record.completedDate) }),
    formatValidity(record),
  ];

  return (
    <ListRow
      pictureId={record.pictureId}
      title={record.moduleTitle}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={isCurrent ? <VerifiedTick /> : <Icon name="close-circle" size={26} color="dangerText" />}
    >
      {(!isCurrent || isSelfIssued || otherName !== null) && (
        <Row wrap gap="xs">
          {!isCurrent && <EntryStatusChip status={status} />}
          {isSelfIssued && (
            <StatusChip tone="warning" icon="account-alert-outline" label={t('passport.selfIssued')} />
          )}
          {otherName !== null && (
            <StatusChip
              tone="warning"
              icon="draw-pen"
              label={t('passport.verify.signedAs', { name: otherName })}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
}

export function IssuerCard({ issuer: { name, abn, creatorEmailDomain, records } }: { issuer: Issuer }) {
  const { t } = useTranslation();
  return (
    <Card padding="list">
      <Stack gap="none" style={styles.issuer}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {abn ? t('passport.abn', { abn: formatAbn(abn) }) : t('passport.noAbn')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('passport.emailDomain', { domain: creatorEmailDomain })}
        </AppText>
      </Stack>
      {records.map((record, index) => (
        <RecordRow key={index} record={record} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ issuer: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
