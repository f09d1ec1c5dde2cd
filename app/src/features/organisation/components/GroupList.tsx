import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { useMemberCountLabel } from '../hooks/useMemberCountLabel';
import type { Group } from '../Group';
import { ArchiveDialog } from './ArchiveDialog';
import { ArchivedGroups } from './ArchivedGroups';
import { GroupNameSheet, type GroupScope } from './GroupNameSheet';

/** Lists one site's crews, or the job roles. An admin can rename, archive and restore them. */
export function GroupList({ scope, groups }: { scope: GroupScope; groups: Group[] }) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const getMemberCountLabel = useMemberCountLabel();
  const [groupToRename, setGroupToRename] = useState<Group>();
  const [groupToArchive, setGroupToArchive] = useState<Group>();
  const activeGroups = groups.filter(({ archived }) => !archived);

  const renderMenu = (group: Group) => (
    <ActionMenu
      title={group.name}
      actions={[
        { label: t('organisation.rename'), icon: 'pencil-outline', onPress: () => setGroupToRename(group) },
        {
          label: t('common.archive'),
          icon: 'archive-outline',
          destructive: true,
          onPress: () => setGroupToArchive(group),
        },
      ]}
    />
  );

  return (
    <>
      {activeGroups.length > 0 && (
        <Card padding="list">
          {activeGroups.map((group) => (
            <ListRow
              key={group.id}
              pictureId={scope.entityType === 'crew' ? 'safety-vest' : 'toolbox'}
              title={group.name}
              subtitle={getMemberCountLabel(group.id)}
              action={isAdmin && renderMenu(group)}
            />
          ))}
        </Card>
      )}
      {isAdmin && <ArchivedGroups entityType={scope.entityType} groups={groups} />}
      {groupToRename && (
        <GroupNameSheet scope={scope} group={groupToRename} onClose={() => setGroupToRename(undefined)} />
      )}
      {groupToArchive && (
        <ArchiveDialog
          entityType={scope.entityType}
          group={groupToArchive}
          onClose={() => setGroupToArchive(undefined)}
        />
      )}
    </>
  );
}
