import type { Module } from '@lanyard/domain/entities/module';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { QueryContent } from '../../../data/QueryContent';
import type { RootScreenProps } from '../../../navigation/types';
import { ModuleChips } from '../ModuleChips';
import { useModule } from '../useModule';
import { useModuleActions } from '../useModuleActions';
import { useModuleSummary } from '../useModuleSummary';
import { VersionHistory } from './VersionHistory';

function ModuleDetail({ module, assignmentCount }: { module: Module; assignmentCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useModuleSummary(module);
  const title = summary.title || t('modules.untitled');
  const { actions, dialog, restore, isRestoring } = useModuleActions(module, title, navigation.goBack);
  const { id: moduleId, status, currentVersion } = module;
  const openEditor = () => navigation.navigate('ModuleEditor', { moduleId });

  const primaryButtons = {
    draft: <Button icon="pencil-outline" label={t('common.edit')} onPress={openEditor} />,
    published: (
      <Button
        icon="clipboard-check-outline"
        label={t('modules.detail.assign')}
        onPress={() => navigation.navigate('AssignmentForm', { moduleId })}
      />
    ),
    archived: (
      <Button
        icon="archive-arrow-up-outline"
        label={t('common.restore')}
        loading={isRestoring}
        onPress={restore}
      />
    ),
  };

  return (
    <Screen
      title={t('modules.detail.title')}
      onBack={navigation.goBack}
      trailing={<ActionMenu title={title} actions={actions} />}
      footer={primaryButtons[status]}
    >
      <Card>
        <Row gap="lg">
          <PictureTile pictureId={summary.pictureId} size={84} />
          <Stack fill gap="xs">
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {`${t('modules.counts.languages', { count: summary.languageCount })} · ${t('modules.counts.assignments', { count: assignmentCount })}`}
            </AppText>
            <ModuleChips status={status} {...summary} />
          </Stack>
        </Row>
      </Card>
      {status === 'archived' && (
        <Banner tone="neutral" icon="archive-outline" message={t('modules.detail.archived')} />
      )}
      {currentVersion > 0 && (
        <>
          <Card padding="list">
            {status === 'published' && (
              <ListRow
                pictureId="memo"
                title={t(summary.hasUnpublishedChanges ? 'modules.detail.continueEditing' : 'common.edit')}
                subtitle={t('modules.detail.editHint', { version: currentVersion })}
                onPress={openEditor}
              />
            )}
            <ListRow
              pictureId="chart"
              title={t('modules.detail.quizResults')}
              subtitle={t('modules.detail.quizResultsHint')}
              onPress={() => navigation.navigate('QuizResults', { moduleId })}
            />
          </Card>
          <VersionHistory module={module} />
        </>
      )}
      {dialog}
    </Screen>
  );
}

export function ModuleDetailScreen({ route, navigation }: RootScreenProps<'ModuleDetail'>) {
  const { t } = useTranslation();
  const result = useModule(route.params.moduleId);

  if (result.data?.module)
    return <ModuleDetail module={result.data.module} assignmentCount={result.data.assignmentCount} />;
  return (
    <Screen title={t('modules.detail.title')} onBack={navigation.goBack}>
      <QueryContent result={result}>
        {() => <EmptyState pictureId="folder" title={t('errors.not-found')} />}
      </QueryContent>
    </Screen>
  );
}
