import type { ResponseOf } from '@lanyard/domain/api/callable';
import { invitePeople } from '@lanyard/domain/api/people';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { QueryContent } from '../../data/QueryContent';
import { useCallable } from '../../data/useCallable';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { SaveFooter } from '../../data/SaveFooter';
import { AccessFields, useAccessForm } from './components/AccessFields';
import { useDirectory } from './hooks/useDirectory';
import { useEmailList } from './hooks/useEmailList';

type Outcome = ResponseOf<typeof invitePeople>;

function OutcomeBanners({ outcome: { unsentEmails, memberEmails } }: { outcome: Outcome }) {
  const { t } = useTranslation();
  return (
    <>
      {unsentEmails.length > 0 && (
        <Banner tone="warning" message={t('people.invite.unsent', { emails: unsentEmails.join(', ') })} />
      )}
      {memberEmails.length > 0 && (
        <Banner
          tone="info"
          message={t('people.invite.alreadyMembers', { emails: memberEmails.join(', ') })}
        />
      )}
    </>
  );
}

export function InvitePeopleScreen({ navigation, route }: RootScreenProps<'InvitePeople'>) {
  const { t } = useTranslation();
  const { orgId } = useManagedOrganisation();
  const directory = useDirectory();
  const mutation = useCallable(invitePeople);
  const { text, setText, emails, error } = useEmailList();
  const { control, handleSubmit, formState, reset, getValues } = useAccessForm({
    role: route.params?.role ?? 'worker',
    siteIds: [],
  });
  const emailsRef = useRef<TextInput>(null);

  function showOutcome({ sentEmails, unsentEmails, memberEmails }: Outcome) {
    if (sentEmails.length > 0) showToast(t('people.invite.sentToast', { count: sentEmails.length }));
    if (unsentEmails.length + memberEmails.length === 0) return navigation.popTo('Invitations');
    // Only the addresses that need another try stay in the field.
    setText(unsentEmails.join('\n'));
    reset(getValues());
  }

  function sendInvitations() {
    if (error) emailsRef.current?.focus();
    void handleSubmit((access) => {
      if (!error) mutation.mutate({ ...access, orgId, emails }, { onSuccess: showOutcome });
    })();
  }

  return (
    <Screen
      title={t('people.invite.title')}
      onBack={navigation.goBack}
      footer={
        directory.data && (
          <SaveFooter
            label={t('people.invite.send', { count: emails.length })}
            mutation={mutation}
            errorNamespace="people.invite"
            onPress={sendInvitations}
          />
        )
      }
    >
      <QueryContent result={directory}>
        {({ sites }) => (
          <Stack gap="lg">
            {mutation.data && <OutcomeBanners outcome={mutation.data} />}
            <TextField
              ref={emailsRef}
              label={t('people.invite.emails')}
              placeholder={t('people.invite.emailsPlaceholder')}
              hint={
                emails.length > 0
                  ? t('people.invite.emailCount', { count: emails.length })
                  : t('people.invite.emailsHint')
              }
              error={formState.isSubmitted ? error : undefined}
              value={text}
              onChangeText={setText}
              multiline
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <AccessFields control={control} sites={sites} hasWorkSites />
          </Stack>
        )}
      </QueryContent>
      <DiscardChangesDialog hasChanges={text.trim() !== ''} />
    </Screen>
  );
}
