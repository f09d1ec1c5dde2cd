import { hasErrorCode } from '@lanyard/domain/api/callable';
import type { RecordDetail } from '@lanyard/domain/api/records';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import { useRefresh } from '../../data/useRefresh';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { CertificateButton } from '../passport/CertificateButton';
import { AttemptsSection } from './detail/AttemptsSection';
import { ContentSection } from './detail/ContentSection';
import { IssuerSection } from './detail/IssuerSection';
import { RecordNotices } from './detail/RecordNotices';
import { RecordSummary } from './detail/RecordSummary';
import { RetentionSection } from './detail/RetentionSection';
import { RevokeButton } from './detail/RevokeButton';
import { SigningSection } from './detail/SigningSection';
import { useRecordDetail } from './detail/useRecordDetail';

function RecordSections({ detail }: { detail: RecordDetail }) {
  const { isAdmin } = useManagedOrganisation();
  const { completion } = detail;
  const hasAdminActions = isAdmin && completion.userId !== null;

  return (
    <>
      <RecordSummary detail={detail} />
      <RecordNotices detail={detail} />
      {hasAdminActions && detail.findings.length === 0 && (
        <CertificateButton completion={completion} variant="secondary" />
      )}
      <SigningSection detail={detail} isAdmin={isAdmin} />
      <ContentSection detail={detail} isAdmin={isAdmin} />
      {detail.attempts.length > 0 && <AttemptsSection detail={detail} />}
      <IssuerSection completion={completion} />
      <RetentionSection detail={detail} />
      {hasAdminActions && completion.status === 'verified' && <RevokeButton completion={completion} />}
    </>
  );
}

export function RecordDetailScreen({ navigation, route }: RootScreenProps<'RecordDetail'>) {
  const { t } = useTranslation();
  const result = useRecordDetail(route.params.completionId);
  const refresh = useRefresh(result.refetch);
  const detail = result.data;

  function viewAsTaught({ completion: { moduleVersionId, language } }: RecordDetail) {
    navigation.navigate('Player', { moduleVersionId, language, isReview: true });
  }

  return (
    <Screen
      title={t('records.detail.title')}
      onBack={() => navigation.goBack()}
      {...refresh}
      footer={
        detail?.version && (
          <Button
            label={t('records.detail.viewAsTaught')}
            icon="play-circle-outline"
            onPress={() => viewAsTaught(detail)}
          />
        )
      }
    >
      {hasErrorCode(result.error, 'permission-denied') ? (
        <EmptyState
          pictureId="padlock"
          title={t('records.detail.restrictedTitle')}
          message={t('records.detail.restrictedMessage')}
          action={{ label: t('records.detail.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryContent result={result}>{(data) => <RecordSections detail={data} />}</QueryContent>
      )}
    </Screen>
  );
}
