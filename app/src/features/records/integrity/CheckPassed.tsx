import type { CheckpointSummary } from '@lanyard/domain/api/records';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Icon } from '../../../components/Icon';
import { SectionTitle } from '../../../components/SectionTitle';
import { showToast } from '../../../components/showToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { CheckHeadline } from './CheckHeadline';
import { CheckList } from './CheckList';
import type { IntegrityCheck } from './useIntegrityCheck';

function CheckpointCard({ checkpoint: { sequence, createdAt, hash } }: { checkpoint: CheckpointSummary }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();

  async function copyFingerprint() {
    await setStringAsync(hash);
    showToast(t('common.copied'));
  }

  return (
    <>
      <SectionTitle title={t('records.integrity.latestCheckpoint')} />
      <Card>
        <DetailRow
          label={t('records.integrity.checkpointNumber', { sequence })}
          value={formatInstant(createdAt, 'dateTime')}
        />
        <AppText variant="bodyStrong" color="secondary" language="en" selectable>
          {hash.replace(/.{8}(?!$)/g, '$& ')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('records.integrity.fingerprintNote')}
        </AppText>
        <Button
          compact
          variant="secondary"
          icon="content-copy"
          label={t('records.integrity.copyFingerprint')}
          onPress={() => void copyFingerprint()}
        />
      </Card>
    </>
  );
}

export function CheckPassed({ check: { checkedCount, latestCheckpoint } }: { check: IntegrityCheck }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <CheckHeadline
        figure={<Icon name="shield-check" size={96} color="successText" />}
        title={t('records.integrity.passedTitle')}
        message={t('records.integrity.passedMessage', { checkedCount: formatNumber(checkedCount) })}
      />
      <CheckList isPassed />
      {latestCheckpoint && <CheckpointCard checkpoint={latestCheckpoint} />}
    </>
  );
}
