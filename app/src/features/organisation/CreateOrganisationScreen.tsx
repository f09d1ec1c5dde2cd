import { createOrganisation } from '@lanyard/domain/api/organisation';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useCallable } from '../../data/useCallable';
import { useRequestId } from '../../data/useRequestId';
import { useSession } from '../../session/SessionContext';
import { OrganisationForm, type OrganisationFields } from './components/OrganisationForm';

export function CreateOrganisationScreen() {
  const { t } = useTranslation();
  const { profile, selectWorkspace } = useSession();
  const { mutateAsync } = useCallable(createOrganisation);
  const requestId = useRequestId();

  async function saveOrganisation(fields: OrganisationFields) {
    const { orgId } = await mutateAsync({ ...fields, requestId });
    selectWorkspace({ type: 'admin', orgId, initialTab: 'Organisation' });
  }

  return (
    <OrganisationForm
      title={t('organisation.form.createTitle')}
      submitLabel={t('organisation.form.createTitle')}
      defaultValues={{ name: '', abn: '', defaultLanguage: profile.preferredLanguage }}
      onSave={saveOrganisation}
    >
      <Row>
        <PictureTile pictureId="building" size={64} />
        <Stack fill>
          <AppText color="textSecondary">{t('organisation.form.intro')}</AppText>
        </Stack>
      </Row>
    </OrganisationForm>
  );
}
