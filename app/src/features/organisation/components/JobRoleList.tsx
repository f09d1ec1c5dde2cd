import type { JobRole } from '@lanyard/domain/entities/jobRole';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { GroupList } from './GroupList';

export function JobRoleList({ jobRoles }: { jobRoles: JobRole[] }) {
  const { t } = useTranslation();
  return (
    <>
      {jobRoles.every(({ archived }) => archived) && (
        <EmptyState
          compact
          pictureId="toolbox"
          title={t('organisation.jobRole.emptyTitle')}
          message={t('organisation.jobRole.emptyMessage')}
        />
      )}
      <GroupList scope={{ entityType: 'jobRole' }} groups={jobRoles} />
    </>
  );
}
