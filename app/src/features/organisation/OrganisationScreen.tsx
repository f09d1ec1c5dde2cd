import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ListSkeleton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCrews, useJobRoles, useSites } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { combineResults } from '../../data/queryResult';
import { useRefresh } from '../../data/useRefresh';
import { AdminHeader } from '../../navigation/AdminHeader';
import { AddGroupButton } from './components/AddGroupButton';
import { CrewList } from './components/CrewList';
import { JobRoleList } from './components/JobRoleList';
import { PeopleCard } from './components/PeopleCard';
import { SettingsSection } from './components/SettingsSection';
import { SiteList } from './components/SiteList';
import type { GroupType } from './Group';

const GROUP_TYPES: GroupType[] = ['site', 'crew', 'jobRole'];

export function OrganisationScreen() {
  const { t } = useTranslation();
  const [entityType, setEntityType] = useState<GroupType>('site');
  const result = combineResults({ sites: useSites(), crews: useCrews(), jobRoles: useJobRoles() });
  const refresh = useRefresh(result.refetch);
  const activeSites = result.data?.sites.filter(({ archived }) => !archived) ?? [];

  return (
    <AdminHeader
      {...refresh}
      title={t('organisation.title')}
      headerContent={<PeopleCard />}
      footer={result.data && <AddGroupButton entityType={entityType} sites={activeSites} />}
    >
      <SegmentedControl
        accessibilityLabel={t('organisation.listLabel')}
        options={GROUP_TYPES.map((value) => ({ value, label: t(`organisation.${value}.tab`) }))}
        value={entityType}
        onChange={setEntityType}
      />
      <QueryContent result={result} compact skeleton={<ListSkeleton rowCount={2} />}>
        {({ sites, crews, jobRoles }) => (
          <>
            {entityType === 'site' && <SiteList sites={sites} />}
            {entityType === 'crew' && <CrewList sites={activeSites} crews={crews} />}
            {entityType === 'jobRole' && <JobRoleList jobRoles={jobRoles} />}
          </>
        )}
      </QueryContent>
      <SettingsSection />
    </AdminHeader>
  );
}
