import type { DeletionPreview } from '@lanyard/domain/api/profile';
import { RETENTION_YEARS } from '@lanyard/domain/records/retention';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useNow } from '../../../data/useNow';
import { useFormatters } from '../../../i18n/useFormatters';

export function DeletionEffects({
  preview: { retainedRecords, logRetainUntil },
}: {
  preview: DeletionPreview;
}) {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatters();
  const now = useNow();

  return (
    <>
      <SectionTitle title={t('profile.deletion.nowTitle', { date: formatInstant(now, 'long') })} />
      <Card>
        <DetailRow icon="account-remove-outline" label={t('profile.deletion.nowProfile')} />
        <DetailRow icon="link-variant-off" label={t('profile.deletion.nowPassport')} />
        <DetailRow icon="office-building-remove-outline" label={t('profile.deletion.nowMemberships')} />
        <DetailRow icon="cellphone-remove" label={t('profile.deletion.nowPhone')} />
      </Card>
      {logRetainUntil !== null && (
        <>
          <SectionTitle title={t('profile.deletion.keptTitle', { years: RETENTION_YEARS })} />
          <AppText color="textSecondary">{t('profile.deletion.keptIntro')}</AppText>
          <Card padding="list">
            {retainedRecords.map(({ orgId, name, completionCount, retainUntil }) => (
              <ListRow
                key={orgId}
                icon="file-certificate-outline"
                title={name}
                subtitle={t('profile.deletion.keptRecords', {
                  count: completionCount,
                  date: formatDate(retainUntil),
                })}
              />
            ))}
            <ListRow
              icon="history"
              title={t('profile.deletion.keptLog')}
              subtitle={t('profile.deletion.keptLogUntil', { date: formatDate(logRetainUntil) })}
            />
          </Card>
        </>
      )}
    </>
  );
}
