import { invitePeople } from '@lanyard/domain/api/people';
import type { Invitation } from '@lanyard/domain/entities/invitation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/showToast';
import { StatusChip } from '../../../components/StatusChip';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/spacing';
import { addLineBreakOpportunities } from '../addLineBreakOpportunities';

interface InvitationRowProps {
  invitation: Invitation;
  isValid: boolean;
  onWithdraw: () => void;
}

function useResend({ orgId, email, role, siteIds }: Invitation): () => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('people.invite');
  const { mutate } = useCallable(invitePeople);

  return () =>
    mutate(
      { orgId, emails: [email], role, siteIds },
      {
        onSuccess({ sentEmails, unsentEmails }) {
          if (sentEmails.length > 0) return showToast(t('people.invite.sentToast', { count: 1 }));
          const messageKey =
            unsentEmails.length > 0 ? 'people.invite.unsent' : 'people.invite.alreadyMembers';
          showToast(t(messageKey, { emails: email }), { tone: 'danger' });
        },
        onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
      },
    );
}

export function InvitationRow({ invitation, isValid, onWithdraw }: InvitationRowProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const resend = useResend(invitation);
  const role = t(`people.roles.${invitation.role}`);
  const title = addLineBreakOpportunities(invitation.email);

  return (
    <Card padding="list" style={styles.card}>
      <ListRow
        pictureId={isNarrow ? undefined : 'envelope'}
        title={title}
        subtitle={
          isValid
            ? t('people.invitations.expires', { role, date: formatInstant(invitation.expiresAt, 'short') })
            : role
        }
        action={
          <ActionMenu
            title={title}
            accessibilityLabel={t('common.moreActionsFor', { title: invitation.email })}
            actions={[
              { label: t('people.invitations.resend'), icon: 'email-sync-outline', onPress: resend },
              {
                label: t('people.invitations.withdraw'),
                icon: 'email-remove-outline',
                destructive: true,
                onPress: onWithdraw,
              },
            ]}
          />
        }
      >
        {!isValid && (
          <StatusChip tone="warning" icon="clock-alert-outline" label={t('people.invitations.lapsed')} />
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
