import { updateOrganisation } from '@lanyard/domain/api/organisation';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useOrganisation } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { useCallable } from '../../data/useCallable';
import type { RootScreenProps } from '../../navigation/types';
import { OrganisationForm, type OrganisationFields } from './components/OrganisationForm';

export function EditOrganisationScreen({ navigation }: RootScreenProps<'EditOrganisation'>) {
  const { t } = useTranslation();
  const result = useOrganisation();
  const { mutateAsync } = useCallable(updateOrganisation);
  const title = t('organisation.form.editTitle');

  if (!result.data) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryContent result={result}>{() => null}</QueryContent>
      </Screen>
    );
  }

  const { id: orgId, name, abn, defaultLanguage } = result.data;

  async function saveOrganisation(fields: OrganisationFields) {
    await mutateAsync({ ...fields, orgId });
    showToast(t('common.saved'));
    navigation.popToTop();
  }

  return (
    <OrganisationForm
      title={title}
      submitLabel={t('common.save')}
      defaultValues={{ name, abn: abn ? formatAbn(abn) : '', defaultLanguage }}
      onSave={saveOrganisation}
    />
  );
}
