import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { SectionTitle } from '../../../components/SectionTitle';
import { StatusChip } from '../../../components/StatusChip';
import { QueryContent } from '../../../data/QueryContent';
import { useFormatters } from '../../../i18n/useFormatters';
import { useMemberHistory } from '../hooks/useMemberHistory';

export function MemberHistory({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const result = useMemberHistory(userId);

  return (
    <>
      <SectionTitle title={t('people.member.history')} />
      <QueryContent result={result} compact skeleton={<ListSkeleton rowCount={1} />}>
        {(completions) =>
          completions.length === 0 ? (
            <AppText color="textMuted">{t('people.member.historyEmpty')}</AppText>
          ) : (
            <Card padding="list">
              {completions.map(({ id, pictureId, moduleTitle, completedDate, version, scorePct, status }) => (
                <ListRow
                  key={id}
                  pictureId={pictureId}
                  title={moduleTitle}
                  subtitle={t('people.member.historyLine', {
                    date: formatDate(completedDate),
                    version,
                    score: scorePct,
                  })}
                  onPress={() => navigation.navigate('RecordDetail', { completionId: id })}
                >
                  {status === 'revoked' && (
                    <StatusChip tone="danger" icon="cancel" label={t('people.status.revoked')} />
                  )}
                </ListRow>
              ))}
            </Card>
          )
        }
      </QueryContent>
    </>
  );
}
