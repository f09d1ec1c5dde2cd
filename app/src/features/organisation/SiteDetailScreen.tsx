import type { Crew } from '@lanyard/domain/entities/crew';
import type { Site } from '@lanyard/domain/entities/site';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useCrews, useSites } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { combineResults } from '../../data/queryResult';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { AddGroupButton } from './components/AddGroupButton';
import { GroupList } from './components/GroupList';
import { SiteCodeSection } from './components/SiteCodeSection';
import { SiteMenu } from './components/SiteMenu';
import { SiteSummaryCard } from './components/SiteSummaryCard';
import { useRestore } from './hooks/useRestore';
import { useSiteCodes } from './hooks/useSiteCodes';

function ArchivedSite({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const { restore, isPending } = useRestore('site', site);
  return (
    <EmptyState
      pictureId="barrier"
      title={t('organisation.site.archivedTitle')}
      message={t('organisation.site.archivedMessage')}
      action={
        isAdmin ? { label: t('organisation.site.restore'), loading: isPending, onPress: restore } : undefined
      }
    />
  );
}

function ActiveSite({ site, code, crews }: { site: Site; code: string; crews: Crew[] }) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const crewCount = crews.filter(({ archived }) => !archived).length;
  return (
    <>
      <SiteCodeSection site={site} code={code} />
      <SiteSummaryCard site={site} crewCount={crewCount} />
      {(isAdmin || crewCount > 0) && (
        <SectionTitle
          title={t('organisation.crew.tab')}
          trailing={isAdmin && <AddGroupButton inline entityType="crew" sites={[site]} />}
        />
      )}
      {isAdmin && crewCount === 0 && (
        <AppText color="textMuted">{t('organisation.crew.emptyMessage')}</AppText>
      )}
      <GroupList scope={{ entityType: 'crew', siteId: site.id }} groups={crews} />
    </>
  );
}

export function SiteDetailScreen({ navigation, route }: RootScreenProps<'SiteDetail'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const sites = useSites();
  const result = combineResults({ sites, crews: useCrews(), codes: useSiteCodes(siteId) });
  const site = sites.data?.find(({ id }) => id === siteId);
  const code = result.data?.codes.find((siteCode) => siteCode.siteId === siteId)?.id;

  function renderSite(crews: Crew[]) {
    if (!site || !code) {
      return (
        <EmptyState
          pictureId="no-entry"
          title={t('organisation.site.missingTitle')}
          message={t('organisation.site.missingMessage')}
          action={{ label: t('organisation.site.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    if (site.archived) return <ArchivedSite site={site} />;
    return <ActiveSite site={site} code={code} crews={crews.filter((crew) => crew.siteId === siteId)} />;
  }

  return (
    <Screen
      title={site?.name ?? t('organisation.site.title')}
      onBack={navigation.goBack}
      trailing={site && code && !site.archived && <SiteMenu site={site} code={code} />}
    >
      <QueryContent result={result}>{({ crews }) => renderSite(crews)}</QueryContent>
    </Screen>
  );
}
