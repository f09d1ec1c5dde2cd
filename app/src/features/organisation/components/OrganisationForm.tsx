import { organisationFieldsSchema } from '@lanyard/domain/api/organisation';
import { LANGUAGES } from '@lanyard/domain/languages';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createZodResolver } from '../../../components/createZodResolver';
import { Banner } from '../../../components/Banner';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { Stack } from '../../../components/Stack';
import { DiscardChangesDialog } from '../../../navigation/DiscardChangesDialog';
import { SaveFooter } from '../../../data/SaveFooter';

export type OrganisationFields = z.output<typeof organisationFieldsSchema>;

interface OrganisationFormProps {
  title: string;
  submitLabel: string;
  defaultValues: OrganisationFields;
  onSave: (fields: OrganisationFields) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, englishName, nativeName }) => ({
  value: code,
  label: englishName,
  description: nativeName === englishName ? undefined : nativeName,
}));

export function OrganisationForm({
  title,
  submitLabel,
  defaultValues,
  onSave,
  children,
}: OrganisationFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useMutation({ mutationFn: onSave });
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: createZodResolver(organisationFieldsSchema),
    defaultValues,
  });
  const submit = () => void handleSubmit((fields) => mutation.mutate(fields))();

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <SaveFooter label={submitLabel} mutation={mutation} errorNamespace="organisation" onPress={submit} />
      }
    >
      <Stack gap="lg">
        {children}
        <FormTextField
          control={control}
          name="name"
          label={t('organisation.form.name')}
          hint={t('organisation.form.nameHint')}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('abn')}
        />
        <FormTextField
          control={control}
          name="abn"
          label={t('organisation.form.abn')}
          hint={t('organisation.form.abnHint')}
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="defaultLanguage"
          render={({ field }) => (
            <SelectField
              label={t('organisation.form.language')}
              hint={t('organisation.form.languageHint')}
              options={LANGUAGE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Banner
          tone="info"
          icon="shield-lock-outline"
          title={t('organisation.form.retentionTitle')}
          message={t('organisation.form.retentionMessage')}
        />
      </Stack>
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </Screen>
  );
}
