import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import type { RootScreenProps } from '../../navigation/types';
import { SsoForm } from './SsoForm';
import { SsoStatus } from './SsoStatus';
import { useSsoSettings } from './useSsoSettings';

export function SsoSettingsScreen({ navigation }: RootScreenProps<'SsoSettings'>) {
  const { t } = useTranslation();
  const result = useSsoSettings();

  if (result.status !== 'success') {
    return (
      <Screen title={t('sso.title')} onBack={navigation.goBack}>
        <QueryContent result={result}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const { settings } = result.data;
  if (!settings) return <SsoForm settings={null} onBack={navigation.goBack} />;
  return (
    <SsoStatus
      settings={settings}
      onEdit={() => navigation.navigate('EditSsoSettings', { settings })}
      onBack={navigation.goBack}
    />
  );
}
