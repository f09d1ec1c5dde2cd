import { MAX_REVOCATION_REASON_LENGTH, revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createZodResolver } from '../../../components/createZodResolver';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/showToast';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';

const formSchema = revokeCompletion.request.pick({ reason: true });

/** The form's state is held outside the sheet, so that closing the sheet keeps the typed reason. */
export function RevokeButton({ completion }: { completion: Completion }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('records');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const revoke = useCallable(revokeCompletion);
  const form = useForm({ resolver: createZodResolver(formSchema), defaultValues: { reason: '' } });

  // A success unmounts this component before `mutate`'s own callbacks would run, so the promise is used.
  const submit = form.handleSubmit(({ reason }) =>
    revoke.mutateAsync({ orgId: completion.orgId, completionId: completion.id, reason }).then(
      () => {
        setIsSheetOpen(false);
        showToast(t('records.revoke.done'));
      },
      () => undefined,
    ),
  );

  const footer = (
    <>
      {revoke.error && <Banner tone="danger" message={getErrorMessage(revoke.error)} />}
      <Button
        variant="danger"
        label={t('records.revoke.confirm')}
        loading={revoke.isPending}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <>
      <Button
        variant="dangerText"
        icon="cancel"
        label={t('records.revoke.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('records.revoke.title')}
        footer={footer}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">
          {t('records.revoke.message', { name: completion.workerName, moduleTitle: completion.moduleTitle })}
        </AppText>
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t('records.revoke.reason')}
          hint={t('records.revoke.reasonHint')}
          characterLimit={MAX_REVOCATION_REASON_LENGTH}
          errorValues={{ max: MAX_REVOCATION_REASON_LENGTH }}
        />
      </Sheet>
    </>
  );
}
