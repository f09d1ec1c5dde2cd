import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ProgressRing } from '../../../components/ProgressRing';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { CheckHeadline } from './CheckHeadline';
import { CheckList } from './CheckList';
import type { IntegrityCheck } from './useIntegrityCheck';

export function CheckProgress({ check: { checkedCount, totalCount, error } }: { check: IntegrityCheck }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const progress = totalCount ? checkedCount / totalCount : 0;
  const progressText =
    totalCount === null
      ? t(error ? 'records.integrity.notStarted' : 'records.integrity.preparing')
      : t('records.integrity.progress', {
          checkedCount: formatNumber(checkedCount),
          totalCount: formatNumber(totalCount),
        });

  return (
    <>
      <CheckHeadline
        figure={
          <ProgressRing
            size={150}
            tone={error ? 'warning' : 'primary'}
            progress={progress}
            label={t('records.detail.percentage', { value: Math.floor(progress * 100) })}
            accessibilityLabel={t('records.integrity.checking')}
          />
        }
        title={t(error ? 'records.integrity.stoppedTitle' : 'records.integrity.checking')}
        message={progressText}
      />
      {error ? (
        <Banner tone="warning" message={getErrorMessage(error)} />
      ) : (
        <Banner tone="info" message={t('records.integrity.keepOpen')} />
      )}
      <CheckList isPassed={false} />
    </>
  );
}
