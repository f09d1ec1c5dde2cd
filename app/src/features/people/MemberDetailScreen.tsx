import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { RemindButton } from '../reminders/RemindButton';
import { MemberChangeFlow, type ChangeRequest } from './components/MemberChangeFlow';
import { MemberOverview } from './components/MemberOverview';
import { ReinstateMemberButton } from './components/MemberStatusButtons';
import { useMemberDetail } from './hooks/useMemberDetail';

export function MemberDetailScreen({ navigation, route }: RootScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const result = useMemberDetail(route.params.userId);
  const [request, setRequest] = useState<ChangeRequest>();
  const closeRequest = () => setRequest(undefined);

  function renderFooter() {
    if (!result.data) return null;
    const { member, hasOutstandingTraining } = result.data;
    if (member.status === 'removed') return isAdmin && <ReinstateMemberButton member={member} />;
    return hasOutstandingTraining && <RemindButton members={[member]} />;
  }

  return (
    <Screen title={t('people.member.title')} onBack={navigation.goBack} footer={renderFooter()}>
      <QueryContent result={result}>
        {(detail) =>
          detail ? (
            <>
              <MemberOverview
                detail={detail}
                onChange={(type, siteId) => setRequest({ type, siteId, members: [detail.member] })}
              />
              {request && (
                <MemberChangeFlow
                  request={request}
                  directory={detail.directory}
                  onSaved={closeRequest}
                  onClose={closeRequest}
                />
              )}
            </>
          ) : (
            <EmptyState
              pictureId="id-card"
              title={t('people.member.missingTitle')}
              message={t('people.member.missingMessage')}
              action={{ label: t('people.member.goBack'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
