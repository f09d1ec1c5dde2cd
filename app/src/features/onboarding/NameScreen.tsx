import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfile } from '@lanyard/domain/api/profile';
import { nameSchema } from '@lanyard/domain/fields';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { HeaderScreen } from '../../components/HeaderScreen';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useSignOut } from '../../session/useSignOut';
import { BrandHeader } from './BrandHeader';

const formSchema = z.object({ displayName: nameSchema });

export function NameScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const update = useCallable(updateProfile);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName: '' } });
  const submit = form.handleSubmit((values) => update.mutate(values));

  return (
    <HeaderScreen
      headerContent={<BrandHeader pictureId="id-card" />}
      footer={
        <Button
          label={t('common.continue')}
          icon="arrow-right"
          loading={update.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('onboarding.nameTitle')}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary">
        {t('onboarding.nameIntro')}
      </AppText>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('onboarding.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {update.error && <Banner tone="danger" message={getErrorMessage(update.error)} />}
      <Button variant="text" label={t('auth.useAnotherAccount')} onPress={() => void signOut()} />
    </HeaderScreen>
  );
}
