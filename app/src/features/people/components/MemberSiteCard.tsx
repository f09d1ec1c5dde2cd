import type { Module } from '@lanyard/domain/entities/module';
import type { SitePlacement } from '@lanyard/domain/people/directory';
import { compareUrgency, type Requirement } from '@lanyard/domain/training/requirements';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../i18n/useFormatters';
import { ClearanceChip } from './ClearanceChip';
import { RequirementRow } from './RequirementRow';

interface MemberSiteCardProps {
  placement: SitePlacement;
  joinedAt: string | undefined;
  requirements: Requirement[];
  modules: Module[];
  onSetCrew: () => void;
  onFinish: () => void;
}

export function MemberSiteCard({
  placement,
  joinedAt,
  requirements,
  modules,
  onSetCrew,
  onFinish,
}: MemberSiteCardProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { site, crew, isCrewUnknown } = placement;

  return (
    <Card gap="sm">
      <Row justify="space-between" wrap gap="xs">
        <Stack gap="none">
          <AppText variant="cardTitle">{site.name}</AppText>
          {joinedAt && (
            <AppText variant="caption" color="textMuted">
              {t('people.member.joined', { date: formatInstant(joinedAt, 'long', site.timeZone) })}
            </AppText>
          )}
        </Stack>
        <ClearanceChip requirements={requirements} />
      </Row>
      {requirements.length === 0 && <AppText color="textMuted">{t('people.member.noTraining')}</AppText>}
      <Stack gap="none">
        {[...requirements].sort(compareUrgency).map((requirement) => (
          <RequirementRow
            key={requirement.moduleId}
            requirement={requirement}
            module={modules.find(({ id }) => id === requirement.moduleId)}
          />
        ))}
      </Stack>
      <Divider />
      {(crew || isCrewUnknown) && (
        <ListRow
          icon="account-group-outline"
          title={t('people.member.crew')}
          subtitle={crew?.name}
          onPress={onSetCrew}
        >
          {isCrewUnknown && (
            <StatusChip tone="warning" icon="help-circle-outline" label={t('people.notSure')} />
          )}
        </ListRow>
      )}
      <Button
        variant="text"
        compact
        icon="flag-checkered"
        label={t('people.change.finishAtSite')}
        accessibilityLabel={`${t('people.change.finishAtSite')}: ${site.name}`}
        onPress={onFinish}
      />
    </Card>
  );
}
