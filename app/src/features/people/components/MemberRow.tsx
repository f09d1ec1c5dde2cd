import type { Assignment } from '@lanyard/domain/entities/assignment';
import { hasUnknownCrew, type Placement } from '@lanyard/domain/people/directory';
import type { MemberEntry } from '@lanyard/domain/people/memberList';
import { getRequirements } from '@lanyard/domain/training/requirements';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { useMemberName } from '../hooks/useMemberName';
import { ClearanceChip } from './ClearanceChip';

interface MemberRowProps {
  entry: MemberEntry;
  assignments: Assignment[];
  /** Limits the row to one site. */
  siteId: string | undefined;
  now: Date;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (userId: string) => void;
  onLongPress: (userId: string) => void;
}

const AVATAR_SIZE = 44;

function getUnknownKey(placement: Placement) {
  if (hasUnknownCrew(placement)) return placement.isJobRoleUnknown ? 'bothUnknown' : 'crewUnknown';
  return placement.isJobRoleUnknown ? 'jobRoleUnknown' : null;
}

export const MemberRow = memo(function MemberRow(props: MemberRowProps) {
  const { entry, assignments, siteId, now, isSelected, onPress, onLongPress } = props;
  const { t } = useTranslation();
  const { member, placement } = entry;
  const name = useMemberName(member);
  const isActive = member.status === 'active';
  const sites = placement.sites.filter(({ site }) => !siteId || site.id === siteId);
  const unknownKey = isActive && getUnknownKey(placement);
  const details = [
    member.role !== 'worker' && t(`people.roles.${member.role}`),
    placement.jobRole?.name,
    ...sites.map(({ site, crew }) => (siteId ? crew?.name : site.name)),
    member.companyName,
  ].filter(Boolean);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(member.userId)}
      onLongPress={() => onLongPress(member.userId)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelected === undefined ? (
        <Avatar name={member.displayName} size={AVATAR_SIZE} />
      ) : (
        <Stack align="center" style={styles.checkbox}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primaryText' : 'textSecondary'}
            size={28}
          />
        </Stack>
      )}
      <Stack fill gap="none">
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="bodyStrong">{name}</AppText>
          {!isActive && (
            <StatusChip tone="neutral" icon="account-off-outline" label={t('people.status.removed')} />
          )}
          {isActive && sites.length > 0 && (
            <ClearanceChip
              requirements={getRequirements(
                member,
                assignments,
                sites.map(({ site }) => site),
                now,
              )}
            />
          )}
        </Row>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        )}
        {unknownKey && (
          <AppText variant="captionStrong" color="warningText">
            {t(`people.list.${unknownKey}`)}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  checkbox: { width: AVATAR_SIZE, height: AVATAR_SIZE, justifyContent: 'center' },
});
