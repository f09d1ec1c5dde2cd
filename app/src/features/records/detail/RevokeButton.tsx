import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REVOCATION_REASON_LENGTH, revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormTextField } from '../../../components/FormTextField';
import { showToast } from '../../../components/showToast';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';

const formSchema = revokeCompletion.request.pick({ reason: true });

/** The form outlives the dialog, so that closing the dialog keeps the typed reason. */
export function RevokeButton({ completion }: { completion: Completion }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('records');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const revoke = useCallable(revokeCompletion);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });

  // A success unmounts this component before `mutate`'s own callbacks would run, so the promise is used.
  const submit = form.handleSubmit(({ reason }) =>
    revoke.mutateAsync({ orgId: completion.orgId, completionId: completion.id, reason }).then(
      () => {
        setIsDialogOpen(false);
        showToast(t('records.revoke.done'));
      },
      () => undefined,
    ),
  );

  return (
    <>
      <Button
        variant="dangerText"
        icon="cancel"
        label={t('records.revoke.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        destructive
        visible={isDialogOpen}
        title={t('records.revoke.title')}
        message={t('records.revoke.message', {
          name: completion.workerName,
          moduleTitle: completion.moduleTitle,
        })}
        confirmLabel={t('records.revoke.confirm')}
        loading={revoke.isPending}
        error={revoke.error && getErrorMessage(revoke.error)}
        onConfirm={() => void submit()}
        onCancel={() => setIsDialogOpen(false)}
      >
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t('records.revoke.reason')}
          hint={t('records.revoke.reasonHint')}
          characterLimit={MAX_REVOCATION_REASON_LENGTH}
          errorValues={{ max: MAX_REVOCATION_REASON_LENGTH }}
        />
      </ConfirmDialog>
    </>
  );
}
