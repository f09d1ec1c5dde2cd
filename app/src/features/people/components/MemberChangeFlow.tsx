import type { Membership } from '@lanyard/domain/entities/membership';
import { getPlacement, type Directory } from '@lanyard/domain/people/directory';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toOptions } from '../../../components/OptionSheet';
import { SiteSheet } from '../../organisation/components/SiteSheet';
import { FinishDialog } from './FinishDialog';
import { MemberOptionSheet } from './MemberOptionSheet';

export interface ChangeRequest {
  type: MemberChange['type'];
  members: Membership[];
  /** Without it, a change that needs a site asks for one of those where the members work. */
  siteId?: string;
}

interface MemberChangeFlowProps {
  request: ChangeRequest;
  directory: Directory;
  onSaved: () => void;
  onClose: () => void;
}

/** The value of the "Not sure" option. No id is empty. */
const UNKNOWN_VALUE = '';

function findSharedValue(members: Membership[], getValue: (member: Membership) => string | undefined) {
  const [value, otherValue] = new Set(members.map((member) => getValue(member) ?? UNKNOWN_VALUE));
  return otherValue === undefined ? value : undefined;
}

/** Asks what a change needs, for one member or many, and saves it. Mount it only while it is open. */
export function MemberChangeFlow({ request, directory, ...callbacks }: MemberChangeFlowProps) {
  const { t } = useTranslation();
  const { type, members } = request;
  const workSites = directory.sites.filter(
    ({ id }) =>
      members.some(({ siteIds }) => siteIds.includes(id)) &&
      (type !== 'setCrew' || directory.siteIdsWithCrews.has(id)),
  );
  const [siteId, setSiteId] = useState(
    request.siteId ?? (workSites.length === 1 ? workSites[0]?.id : undefined),
  );
  const unknownOption = { value: UNKNOWN_VALUE, label: t('people.notSure') };

  if (type === 'addToSite') {
    const newSites = directory.sites.filter(({ id }) => members.some(({ siteIds }) => !siteIds.includes(id)));
    return (
      <MemberOptionSheet
        {...callbacks}
        title={t('people.change.addToSite')}
        members={members}
        options={toOptions(newSites)}
        createChange={(value) => ({ type, siteId: value })}
      />
    );
  }
  if (type === 'setJobRole') {
    return (
      <MemberOptionSheet
        {...callbacks}
        title={t('people.change.setJobRole')}
        members={members}
        options={[...toOptions(directory.jobRoles), unknownOption]}
        currentValue={findSharedValue(members, (member) => getPlacement(member, directory).jobRole?.id)}
        createChange={(value) => ({ type, jobRoleId: value || null })}
      />
    );
  }

  const site = workSites.find(({ id }) => id === siteId);
  if (!site) return <SiteSheet sites={workSites} onSelect={setSiteId} onClose={callbacks.onClose} />;

  const siteMembers = members.filter(({ siteIds }) => siteIds.includes(site.id));
  if (type === 'finishAtSite') return <FinishDialog {...callbacks} site={site} members={siteMembers} />;

  const crews = directory.crews.filter((crew) => crew.siteId === site.id);
  return (
    <MemberOptionSheet
      {...callbacks}
      title={t('people.change.crewAtSite', { name: site.name })}
      members={siteMembers}
      options={[...toOptions(crews), unknownOption]}
      currentValue={findSharedValue(
        siteMembers,
        ({ crewIds }) => crews.find(({ id }) => crewIds.includes(id))?.id,
      )}
      createChange={(value) => ({ type, siteId: site.id, crewId: value || null })}
    />
  );
}
