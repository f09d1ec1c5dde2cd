import type { Membership } from '@lanyard/domain/entities/membership';
import type { Directory } from '@lanyard/domain/people/directory';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { MemberChangeFlow, type ChangeRequest } from './MemberChangeFlow';

interface BulkChangeButtonProps {
  members: Membership[];
  siteId: string | undefined;
  directory: Directory;
  onSaved: () => void;
}

export function BulkChangeButton({ members, siteId, directory, onSaved }: BulkChangeButtonProps) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [request, setRequest] = useState<ChangeRequest>();
  const label = t('people.list.change', { count: members.length });
  const hasCrews = siteId ? directory.siteIdsWithCrews.has(siteId) : directory.crews.length > 0;

  function renderAction(type: MemberChange['type'], icon: IconName, title: string) {
    function startChange() {
      setIsMenuOpen(false);
      setRequest({ type, members, siteId });
    }
    return <ListRow icon={icon} title={title} onPress={startChange} />;
  }

  return (
    <>
      <Button label={label} disabled={members.length === 0} onPress={() => setIsMenuOpen(true)} />
      <Sheet visible={isMenuOpen} title={label} onClose={() => setIsMenuOpen(false)}>
        <Stack gap="none">
          {hasCrews && renderAction('setCrew', 'account-group-outline', t('people.change.setCrew'))}
          {directory.jobRoles.length > 0 &&
            renderAction('setJobRole', 'toolbox-outline', t('people.change.setJobRole'))}
          {isAdmin && renderAction('addToSite', 'map-marker-plus-outline', t('people.change.addToSite'))}
          {renderAction(
            'finishAtSite',
            'flag-checkered',
            t(siteId ? 'people.change.finishAtSite' : 'people.change.finishAtAnySite'),
          )}
        </Stack>
      </Sheet>
      {request && (
        <MemberChangeFlow
          request={request}
          directory={directory}
          onSaved={onSaved}
          onClose={() => setRequest(undefined)}
        />
      )}
    </>
  );
}
