import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isTemporaryError } from '@lanyard/domain/api/callable';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { useErrorMessage } from '../../data/useErrorMessage';
import type { RootScreenProps, WorkerTabName } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { JoinForm } from './JoinForm';
import { getSiteLookupQuery } from './siteLookupQuery';

export function JoinSiteScreen({ navigation, route }: RootScreenProps<'JoinSite'>) {
  const { t } = useTranslation();
  const { code } = route.params;
  const getErrorMessage = useErrorMessage('scan');
  const { data: lookup, error, isFetching, refetch } = useQuery(getSiteLookupQuery(useServices().api, code));
  const openTab = (screen: WorkerTabName) => navigation.popTo('WorkerTabs', { screen });

  if (lookup) {
    return (
      <JoinForm
        key={code}
        code={code}
        lookup={lookup}
        onBack={navigation.goBack}
        onOpenTraining={() => openTab('MyTraining')}
      />
    );
  }

  function renderContent() {
    if (!error || isFetching) return <ListSkeleton rowCount={3} />;
    const message = getErrorMessage(error);
    if (isTemporaryError(error)) {
      return (
        <ErrorState
          offline={hasErrorCode(error, 'network')}
          message={message}
          onRetry={() => void refetch()}
        />
      );
    }
    const isUnknownCode = hasErrorCode(error, 'code-not-recognised');
    return (
      <EmptyState
        pictureId={isUnknownCode ? 'magnifier' : 'barrier'}
        title={isUnknownCode ? message : t('scan.join.failedTitle')}
        message={isUnknownCode ? t('scan.join.notRecognisedMessage') : message}
        action={{ label: t('scan.join.scanAgain'), icon: 'qrcode-scan', onPress: () => openTab('Scan') }}
      />
    );
  }

  return (
    <Screen title={t('scan.title')} onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
