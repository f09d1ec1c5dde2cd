import type { RootScreenProps } from '../../navigation/types';
import { SsoForm } from './SsoForm';

export function EditSsoSettingsScreen({ navigation, route }: RootScreenProps<'EditSsoSettings'>) {
  return (
    <SsoForm
      settings={route.params.settings}
      onSaved={() => navigation.popTo('SsoSettings')}
      onBack={navigation.goBack}
    />
  );
}
