import { createSite, siteFieldsSchema, updateSite } from '@lanyard/domain/api/organisation';
import { SITE_TIME_ZONES, toSiteTimeZone } from '@lanyard/domain/organisation/timeZones';
import { getCalendars } from 'expo-localization';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createZodResolver } from '../../components/createZodResolver';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { Stack } from '../../components/Stack';
import { useSites } from '../../data/organisationQueries';
import { useCallable } from '../../data/useCallable';
import { useRequestIdGetter } from '../../data/useRequestId';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { SaveFooter } from '../../data/SaveFooter';

/** A site is edited from its own screen, which has loaded it already. */
export function SiteFormScreen({ navigation, route }: RootScreenProps<'SiteForm'>) {
  const { t } = useTranslation();
  const { orgId } = useManagedOrganisation();
  const siteId = route.params?.siteId;
  const site = useSites().data?.find(({ id }) => id === siteId);
  const getRequestId = useRequestIdGetter();
  const creation = useCallable(createSite);
  const update = useCallable(updateSite);
  const { control, handleSubmit, formState } = useForm({
    resolver: createZodResolver(siteFieldsSchema),
    values: {
      name: site?.name ?? '',
      timeZone: toSiteTimeZone(site?.timeZone ?? getCalendars()[0]?.timeZone),
    },
    resetOptions: { keepDirtyValues: true },
  });

  const openSite = (params: { siteId: string }) => navigation.popTo('SiteDetail', { siteId: params.siteId });
  const submit = handleSubmit((fields) => {
    if (siteId) update.mutate({ ...fields, orgId, siteId }, { onSuccess: () => openSite({ siteId }) });
    else creation.mutate({ ...fields, orgId, requestId: getRequestId(fields) }, { onSuccess: openSite });
  });

  return (
    <Screen
      title={t(siteId ? 'organisation.site.edit' : 'organisation.site.add')}
      onBack={navigation.goBack}
      footer={
        <SaveFooter
          label={t(siteId ? 'common.save' : 'organisation.site.create')}
          mutation={siteId ? update : creation}
          errorNamespace="organisation"
          onPress={() => void submit()}
        />
      }
    >
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('organisation.site.name')}
          hint={t('organisation.site.nameHint')}
          autoCapitalize="words"
          autoFocus={!siteId}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="timeZone"
          render={({ field }) => (
            <SelectField
              label={t('organisation.site.timeZone')}
              hint={t('organisation.site.timeZoneHint')}
              options={SITE_TIME_ZONES.map((value) => ({
                value,
                label: t(`organisation.timeZones.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Stack>
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </Screen>
  );
}
