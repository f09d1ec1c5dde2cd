import type { Membership } from '@lanyard/domain/entities/membership';
import { getLanguage } from '@lanyard/domain/languages';
import { joinSiteNames, type Directory, type Placement } from '@lanyard/domain/people/directory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { useMemberName } from '../hooks/useMemberName';
import { RoleSheet } from './RoleSheet';

interface MemberSummaryCardProps {
  member: Membership;
  placement: Placement;
  directory: Directory;
  onSetJobRole: () => void;
}

export function MemberSummaryCard({ member, placement, directory, onSetJobRole }: MemberSummaryCardProps) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const name = useMemberName(member);
  const [isChangingRole, setIsChangingRole] = useState(false);
  const supervisedSiteNames = joinSiteNames(member.supervisedSiteIds, directory);
  const details = [
    member.companyName,
    t('people.member.language', { name: getLanguage(member.preferredLanguage).englishName }),
  ];

  return (
    <Card gap="sm">
      <Row>
        <Avatar name={member.displayName} size={56} variant="navy" />
        <Stack fill gap="none">
          <AppText role="heading" aria-level={2} variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
      </Row>
      {member.status === 'active' && (
        <>
          <Divider />
          <Stack gap="none">
            {directory.jobRoles.length > 0 && (
              <ListRow
                icon="toolbox-outline"
                title={t('people.member.jobRole')}
                subtitle={
                  placement.isJobRoleUnknown ? undefined : (placement.jobRole?.name ?? t('common.none'))
                }
                onPress={onSetJobRole}
              >
                {placement.isJobRoleUnknown && (
                  <StatusChip tone="warning" icon="help-circle-outline" label={t('people.notSure')} />
                )}
              </ListRow>
            )}
            <ListRow
              icon="shield-account-outline"
              title={t('people.member.access')}
              subtitle={
                supervisedSiteNames
                  ? t('people.member.supervises', { names: supervisedSiteNames })
                  : t(`people.roles.${member.role}`)
              }
              onPress={isAdmin ? () => setIsChangingRole(true) : undefined}
            />
          </Stack>
        </>
      )}
      {isChangingRole && (
        <RoleSheet member={member} directory={directory} onClose={() => setIsChangingRole(false)} />
      )}
    </Card>
  );
}
