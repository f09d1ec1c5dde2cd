import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useUserStorage } from '../../session/UserScope';
import { useStoredValue } from '../../storage/useStoredValue';
import { useSetupTasks } from './useSetupTasks';

const isHiddenSchema = z.boolean();

/** Once workers have joined, it lists only what is left and can be hidden. */
export function SetupChecklist({ hasWorkers }: { hasWorkers: boolean }) {
  const { t } = useTranslation();
  const { orgId } = useManagedOrganisation();
  const tasks = useSetupTasks();
  const {
    isLoaded,
    value: isHidden,
    setValue: setIsHidden,
  } = useStoredValue(useUserStorage(), `isChecklistHidden/${orgId}`, isHiddenSchema);
  const openTasks = tasks.filter((task) => !task.isDone);
  if (!isLoaded || (isHidden && hasWorkers) || openTasks.length === 0) return null;

  const doneCount = tasks.length - openTasks.length;
  const progressLabel = t('dashboard.checklist.progress', { done: doneCount, total: tasks.length });
  return (
    <Card gap="sm">
      <Row>
        <Stack gap="none" fill>
          <AppText role="heading" aria-level={2} variant="cardTitle">
            {t('dashboard.checklist.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {progressLabel}
          </AppText>
        </Stack>
        {hasWorkers && (
          <IconButton
            icon="close"
            accessibilityLabel={t('dashboard.checklist.hide')}
            onPress={() => setIsHidden(true)}
          />
        )}
      </Row>
      <ProgressBar progress={doneCount / tasks.length} accessibilityLabel={progressLabel} />
      <Stack gap="none">
        {(hasWorkers ? openTasks : tasks).map(({ name, pictureId, isDone, open }) => (
          <ListRow
            key={name}
            pictureId={pictureId}
            title={t(`dashboard.checklist.${name}`)}
            subtitle={isDone ? undefined : t(`dashboard.checklist.${name}Body`)}
            trailing={
              isDone ? (
                <StatusChip tone="success" icon="check" label={t('dashboard.checklist.done')} />
              ) : undefined
            }
            onPress={isDone ? undefined : open}
          />
        ))}
      </Stack>
    </Card>
  );
}
