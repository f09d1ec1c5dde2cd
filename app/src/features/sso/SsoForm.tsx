import { saveSsoSettings, ssoFieldsSchema, type SsoSettings } from '@lanyard/domain/api/sso';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createZodResolver } from '../../components/createZodResolver';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useCallable } from '../../data/useCallable';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';
import { SaveFooter } from '../../data/SaveFooter';
import { CopyRow } from './CopyRow';
import { getRedirectUri } from './getRedirectUri';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

interface SsoFormProps {
  settings: SsoSettings | null;
  onSaved?: () => void;
  onBack: () => void;
}

export function SsoForm({ settings, onSaved, onBack }: SsoFormProps) {
  const { t } = useTranslation();
  const { appScheme } = useServices().settings;
  const { orgId } = useManagedOrganisation();
  const save = useCallable(saveSsoSettings);
  const { domain = '', issuer = '', clientId = '' } = settings ?? {};
  const { control, formState, handleSubmit } = useForm({
    resolver: createZodResolver(ssoFieldsSchema),
    defaultValues: { domain, issuer, clientId, clientSecret: '' },
  });
  const submit = handleSubmit((values) => save.mutate({ ...values, orgId }, { onSuccess: onSaved }));

  return (
    <Screen
      title={t('sso.title')}
      onBack={onBack}
      footer={
        <SaveFooter
          label={t('common.save')}
          mutation={save}
          errorNamespace="sso"
          onPress={() => void submit()}
        />
      }
    >
      <AppText color="textMuted">{t('sso.intro')}</AppText>
      <Card gap="xs">
        <AppText variant="cardTitle">{t('sso.providerTitle')}</AppText>
        <AppText color="textMuted">{t('sso.providerBody')}</AppText>
        <CopyRow label={t('sso.redirectUri')} value={getRedirectUri(appScheme)} />
      </Card>
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="domain"
        inputMode="url"
        label={t('sso.domain')}
        placeholder={t('sso.domainPlaceholder')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="issuer"
        inputMode="url"
        label={t('sso.issuer')}
        hint={t('sso.issuerHint')}
      />
      <FormTextField {...VERBATIM_INPUT} control={control} name="clientId" label={t('sso.clientId')} />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="clientSecret"
        secureTextEntry
        autoComplete="off"
        label={t('sso.clientSecret')}
        hint={t(settings?.hasClientSecret ? 'sso.clientSecretStoredHint' : 'sso.clientSecretHint')}
      />
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </Screen>
  );
}
