import { withdrawInvitation } from '@lanyard/domain/api/people';
import { isInvitationValid, type Invitation } from '@lanyard/domain/entities/invitation';
import { PEOPLE_LIMITS } from '@lanyard/domain/people/limits';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import { combineResults } from '../../data/queryResult';
import { useCallable } from '../../data/useCallable';
import { useNow } from '../../data/useNow';
import { useWorkforce } from '../../data/WorkforceProvider';
import type { RootScreenProps } from '../../navigation/types';
import { ConfirmActionDialog } from '../../data/ConfirmActionDialog';
import { addLineBreakOpportunities } from './addLineBreakOpportunities';
import { InvitationRow } from './components/InvitationRow';
import { useInvitations } from './hooks/useInvitations';

export function InvitationsScreen({ navigation }: RootScreenProps<'Invitations'>) {
  const { t } = useTranslation();
  const now = useNow();
  const result = combineResults({ invitations: useInvitations(), members: useWorkforce() });
  const withdrawal = useCallable(withdrawInvitation);
  const [invitationToWithdraw, setInvitationToWithdraw] = useState<Invitation>();

  return (
    <Screen
      title={t('people.invitations.title')}
      onBack={navigation.goBack}
      scrollable={!result.data}
      footer={
        <Button
          label={t('people.invite.title')}
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InvitePeople')}
        />
      }
    >
      <QueryContent result={result}>
        {({ invitations, members }) => (
          <FlashList
            data={[...invitations].sort((first, second) => first.email.localeCompare(second.email))}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
              <EmptyState
                pictureId="envelope"
                title={t('people.invitations.emptyTitle')}
                message={t('people.invitations.emptyMessage', { days: PEOPLE_LIMITS.invitationValidityDays })}
              />
            }
            renderItem={({ item }) => (
              <InvitationRow
                invitation={item}
                isValid={isInvitationValid(
                  item,
                  members.find(({ userId }) => userId === item.invitedByUserId),
                  now,
                )}
                onWithdraw={() => setInvitationToWithdraw(item)}
              />
            )}
          />
        )}
      </QueryContent>
      {invitationToWithdraw && (
        <ConfirmActionDialog
          title={t('people.invitations.withdrawTitle')}
          message={t('people.invitations.withdrawMessage', {
            email: addLineBreakOpportunities(invitationToWithdraw.email),
          })}
          confirmLabel={t('people.invitations.withdraw')}
          successMessage={t('people.invitations.withdrawnToast')}
          errorNamespace="people"
          action={() =>
            withdrawal.mutateAsync({
              orgId: invitationToWithdraw.orgId,
              invitationId: invitationToWithdraw.id,
            })
          }
          onClose={() => setInvitationToWithdraw(undefined)}
        />
      )}
    </Screen>
  );
}
