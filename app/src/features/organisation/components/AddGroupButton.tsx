import type { Site } from '@lanyard/domain/entities/site';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { GroupType } from '../Group';
import { GroupNameSheet, type GroupScope } from './GroupNameSheet';
import { SiteSheet } from './SiteSheet';

interface AddGroupButtonProps {
  entityType: GroupType;
  /** The sites that a new crew can belong to. Without any, the button adds a site. */
  sites: Site[];
  inline?: boolean;
}

export function AddGroupButton({ entityType, sites, inline }: AddGroupButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<GroupScope>();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const addedType = entityType === 'crew' && sites.length === 0 ? 'site' : entityType;

  function startCrew(siteId: string) {
    setIsChoosingSite(false);
    setScope({ entityType: 'crew', siteId });
  }

  function startAdding() {
    const [firstSite, secondSite] = sites;
    if (addedType === 'site') navigation.navigate('SiteForm');
    else if (addedType === 'jobRole') setScope({ entityType: 'jobRole' });
    else if (firstSite && !secondSite) startCrew(firstSite.id);
    else setIsChoosingSite(true);
  }

  return (
    <>
      <Button
        label={t(`organisation.${addedType}.add`)}
        icon="plus"
        variant={inline ? 'text' : 'primary'}
        compact={inline}
        onPress={startAdding}
      />
      {isChoosingSite && (
        <SiteSheet sites={sites} onSelect={startCrew} onClose={() => setIsChoosingSite(false)} />
      )}
      {scope && <GroupNameSheet scope={scope} onClose={() => setScope(undefined)} />}
    </>
  );
}
