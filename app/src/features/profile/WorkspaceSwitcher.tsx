import type { Membership } from '@lanyard/domain/entities/membership';
import { organisationSchema } from '@lanyard/domain/entities/organisation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useDocument } from '../../data/useDocuments';
import { isManager } from '../../session/resolveWorkspace';
import { useSession } from '../../session/SessionContext';
import { useMyTraining } from '../../sync/useMyTraining';

function useMembershipText({ orgId, role }: Membership) {
  const { t } = useTranslation();
  const organisation = useDocument('organisations', orgId, organisationSchema).data;
  // Offline, before this screen has ever loaded, only My Training holds the name.
  const siteTraining = useMyTraining().data?.sites.find(({ site }) => site.orgId === orgId);
  return {
    organisationName: organisation?.name ?? siteTraining?.organisationName ?? t('profile.workspace.unnamed'),
    roleName: t(`profile.workspace.roles.${role}`),
  };
}

function ManagedOrganisationOption({ membership }: { membership: Membership }) {
  const { workspace, selectWorkspace } = useSession();
  const { organisationName, roleName } = useMembershipText(membership);
  const isSelected = workspace.type === 'admin' && workspace.membership.id === membership.id;

  return (
    <OptionRow
      leading={<IconTile icon="office-building-outline" tone="info" />}
      label={organisationName}
      description={roleName}
      selected={isSelected}
      onPress={() => !isSelected && selectWorkspace({ type: 'admin', orgId: membership.orgId })}
    />
  );
}

function EmployerRow({ membership }: { membership: Membership }) {
  const { organisationName, roleName } = useMembershipText(membership);
  return <ListRow icon="office-building-outline" title={organisationName} subtitle={roleName} />;
}

/** The worker's tabs cover every employer at once, so only a managed organisation is a choice of its own. */
export function WorkspaceSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships, workspace, selectWorkspace } = useSession();
  const managedMemberships = memberships.filter(isManager);
  const workerMemberships = memberships.filter(
    ({ status, role }) => status === 'active' && role === 'worker',
  );
  const isWorkerSelected = workspace.type === 'worker';

  return (
    <>
      <SectionTitle title={t('profile.workspace.title')} />
      {managedMemberships.length > 0 && (
        <Stack role="radiogroup" aria-label={t('profile.workspace.title')} gap="sm">
          {managedMemberships.map((membership) => (
            <ManagedOrganisationOption key={membership.id} membership={membership} />
          ))}
          <OptionRow
            leading={<IconTile icon="account-hard-hat-outline" tone="warning" />}
            label={t('profile.workspace.worker')}
            description={t('profile.workspace.roles.worker')}
            selected={isWorkerSelected}
            onPress={() => !isWorkerSelected && selectWorkspace({ type: 'worker' })}
          />
        </Stack>
      )}
      <Card padding="list">
        {workerMemberships.map((membership) => (
          <EmployerRow key={membership.id} membership={membership} />
        ))}
        <ListRow
          icon="plus"
          title={t('profile.workspace.create')}
          subtitle={t('profile.workspace.createHint')}
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      </Card>
    </>
  );
}
