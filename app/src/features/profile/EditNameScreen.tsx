import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfile } from '@lanyard/domain/api/profile';
import { nameSchema } from '@lanyard/domain/fields';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../../navigation/types';
import { useSession } from '../../session/SessionContext';

const formSchema = z.object({ displayName: nameSchema });

export function EditNameScreen({ navigation }: RootScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { displayName } = useSession().profile;
  const { mutate, error, isPending, isSuccess } = useCallable(updateProfile);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const submit = form.handleSubmit((values) =>
    mutate(values, { onSuccess: () => showToast(t('profile.name.saved')) }),
  );

  // In an effect, so that the discard question is off before the screen closes.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={t('profile.name.title')}
      onBack={() => navigation.goBack()}
      footer={
        <Button label={t('common.save')} icon="check" loading={isPending} onPress={() => void submit()} />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <AppText color="textMuted">{t('profile.name.hint')}</AppText>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
