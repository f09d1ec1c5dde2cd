import type { Crew } from '@lanyard/domain/entities/crew';
import type { Site } from '@lanyard/domain/entities/site';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { GroupList } from './GroupList';

/** Lists the crews by site. A site without crews is omitted. */
export function CrewList({ sites, crews }: { sites: Site[]; crews: Crew[] }) {
  const { t } = useTranslation();
  const sections = sites
    .map((site) => ({ site, siteCrews: crews.filter(({ siteId }) => siteId === site.id) }))
    .filter(({ siteCrews }) => siteCrews.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        compact
        pictureId="safety-vest"
        title={t('organisation.crew.emptyTitle')}
        message={t(
          sites.length > 0 ? 'organisation.crew.emptyMessage' : 'organisation.crew.needsSiteMessage',
        )}
      />
    );
  }
  return sections.map(({ site, siteCrews }) => (
    <Fragment key={site.id}>
      <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
        {site.name}
      </AppText>
      <GroupList scope={{ entityType: 'crew', siteId: site.id }} groups={siteCrews} />
    </Fragment>
  ));
}
