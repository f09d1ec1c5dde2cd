import type { Site } from '@lanyard/domain/entities/site';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useMemberCountLabel } from '../hooks/useMemberCountLabel';
import { useSiteCodes } from '../hooks/useSiteCodes';
import { ArchivedGroups } from './ArchivedGroups';

export function SiteList({ sites }: { sites: Site[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberCountLabel = useMemberCountLabel();
  const codesBySiteId = new Map(useSiteCodes().data?.map(({ siteId, id }) => [siteId, id]));
  const activeSites = sites.filter(({ archived }) => !archived);

  return (
    <>
      {activeSites.length === 0 ? (
        <EmptyState
          compact
          pictureId="crane"
          title={t('organisation.site.emptyTitle')}
          message={t('organisation.site.emptyMessage')}
        />
      ) : (
        <Card padding="list">
          {activeSites.map(({ id, name }) => {
            const code = codesBySiteId.get(id);
            const details = [getMemberCountLabel(id), code && t('organisation.code.short', { code })];
            return (
              <ListRow
                key={id}
                pictureId="crane"
                title={name}
                subtitle={details.filter(Boolean).join(' · ')}
                onPress={() => navigation.navigate('SiteDetail', { siteId: id })}
              />
            );
          })}
        </Card>
      )}
      <ArchivedGroups entityType="site" groups={sites} />
    </>
  );
}
