import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { Group, GroupType } from '../Group';
import { useRestore } from '../hooks/useRestore';

function ArchivedRow({ entityType, group }: { entityType: GroupType; group: Group }) {
  const { t } = useTranslation();
  const { restore, isPending } = useRestore(entityType, group);
  return (
    <ListRow
      icon="archive-outline"
      title={group.name}
      subtitle={t('organisation.archivedLabel')}
      action={
        <Button
          variant="text"
          compact
          label={t('common.restore')}
          accessibilityLabel={t('organisation.restoreLabel', { name: group.name })}
          loading={isPending}
          onPress={restore}
        />
      }
    />
  );
}

/** Lists the archived ones of `groups` on request. */
export function ArchivedGroups({ entityType, groups }: { entityType: GroupType; groups: Group[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const archivedGroups = groups.filter(({ archived }) => archived);
  if (archivedGroups.length === 0) return null;

  return (
    <>
      <Button
        variant="text"
        compact
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={
          isExpanded
            ? t('organisation.hideArchived')
            : t('organisation.showArchived', { count: archivedGroups.length })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card padding="list">
          {archivedGroups.map((group) => (
            <ArchivedRow key={group.id} entityType={entityType} group={group} />
          ))}
        </Card>
      )}
    </>
  );
}
