import { getSsoSettings } from '@lanyard/domain/api/sso';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import { useSavedQuery } from '../../data/useSavedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';
import { SsoForm } from './SsoForm';
import { SsoStatus } from './SsoStatus';

function useSsoSettings() {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  return useSavedQuery({
    queryKey: ['ssoSettings', orgId],
    schema: getSsoSettings.response,
    queryFn: () => api.call(getSsoSettings, { orgId }),
    isSaved: false,
  });
}

export function SsoSettingsScreen({ navigation }: RootScreenProps<'SsoSettings'>) {
  const { t } = useTranslation();
  const result = useSsoSettings();
  const [isEditing, setIsEditing] = useState(false);

  if (result.status !== 'success') {
    return (
      <Screen title={t('sso.title')} onBack={navigation.goBack}>
        <QueryContent result={result}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const { settings } = result.data;
  if (!settings || isEditing)
    return <SsoForm settings={settings} onSaved={() => setIsEditing(false)} onBack={navigation.goBack} />;
  return <SsoStatus settings={settings} onEdit={() => setIsEditing(true)} onBack={navigation.goBack} />;
}
