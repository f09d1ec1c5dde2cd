import type { Finding } from '@lanyard/domain/records/findings';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { FindingRow } from '../FindingRow';
import { CheckHeadline } from './CheckHeadline';

const PAGE_SIZE = 50;

export function CheckFailed({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  function getOpenAction({ recordType, recordId, problem }: Finding) {
    if (recordType !== 'completion' || problem === 'missing') return undefined;
    return () => navigation.navigate('RecordDetail', { completionId: recordId });
  }

  return (
    <>
      <CheckHeadline
        figure={<Icon name="shield-alert" size={96} color="dangerText" />}
        title={t('records.integrity.failedTitle', { count: findings.length })}
        message={t('records.integrity.failedMessage')}
      />
      <Card padding="list">
        {findings.slice(0, shownCount).map((finding) => (
          <FindingRow
            key={finding.recordType + finding.recordId}
            finding={finding}
            onPress={getOpenAction(finding)}
          />
        ))}
      </Card>
      {findings.length > shownCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
