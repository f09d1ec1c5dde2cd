import type { Finding } from '@lanyard/domain/records/findings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ExpandableList } from '../../../components/ExpandableList';
import { Icon } from '../../../components/Icon';
import { FindingRow } from '../FindingRow';
import { CheckHeadline } from './CheckHeadline';

const PAGE_SIZE = 50;

export function CheckFailed({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
        <ExpandableList
          items={findings}
          pageSize={PAGE_SIZE}
          renderItem={(finding) => (
            <FindingRow
              key={finding.recordType + finding.recordId}
              finding={finding}
              onPress={getOpenAction(finding)}
            />
          )}
        />
      </Card>
    </>
  );
}
