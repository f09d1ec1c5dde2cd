import { joinSiteNames } from '@lanyard/domain/people/directory';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SectionTitle } from '../../../components/SectionTitle';
import { useManagedOrganisation } from '../../../session/SessionContext';
import type { MemberDetail } from '../hooks/useMemberDetail';
import { MemberHistory } from './MemberHistory';
import { MemberSiteCard } from './MemberSiteCard';
import { RemoveMemberButton } from './MemberStatusButtons';
import { MemberSummaryCard } from './MemberSummaryCard';

interface MemberOverviewProps {
  detail: MemberDetail;
  onChange: (type: MemberChange['type'], siteId?: string) => void;
}

function MemberSites({ detail: { member, sites, directory, modules }, onChange }: MemberOverviewProps) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const pastSiteNames = joinSiteNames(member.pastSiteIds, directory);
  const canAddSite = isAdmin && directory.sites.length > sites.length;

  return (
    <>
      <SectionTitle
        title={t('people.member.sites')}
        trailing={
          canAddSite && (
            <Button
              variant="text"
              compact
              icon="plus"
              label={t('people.change.addToSite')}
              onPress={() => onChange('addToSite')}
            />
          )
        }
      />
      {sites.length === 0 && <AppText color="textMuted">{t('people.member.noSites')}</AppText>}
      {sites.map(({ placement, requirements }) => (
        <MemberSiteCard
          key={placement.site.id}
          placement={placement}
          joinedAt={member.siteJoinedAt[placement.site.id]}
          requirements={requirements}
          modules={modules}
          onSetCrew={() => onChange('setCrew', placement.site.id)}
          onFinish={() => onChange('finishAtSite', placement.site.id)}
        />
      ))}
      {pastSiteNames !== '' && (
        <AppText color="textMuted">{t('people.member.pastSites', { names: pastSiteNames })}</AppText>
      )}
    </>
  );
}

export function MemberOverview({ detail, onChange }: MemberOverviewProps) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const { member, placement, directory } = detail;
  const isActive = member.status === 'active';

  return (
    <>
      <MemberSummaryCard
        member={member}
        placement={placement}
        directory={directory}
        onSetJobRole={() => onChange('setJobRole')}
      />
      {isActive ? (
        <MemberSites detail={detail} onChange={onChange} />
      ) : (
        <Banner
          tone="neutral"
          icon="account-off-outline"
          title={t('people.status.removed')}
          message={t('people.member.removedMessage')}
        />
      )}
      <MemberHistory userId={member.userId} />
      {isAdmin && isActive && <RemoveMemberButton member={member} />}
    </>
  );
}
