import type { Module } from '@lanyard/domain/entities/module';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/spacing';
import { ModuleChips } from '../ModuleChips';
import { useModuleActions } from '../useModuleActions';
import { useModuleSummary } from '../useModuleSummary';

export function ModuleCard({ module }: { module: Module }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useModuleSummary(module);
  const title = summary.title || t('modules.untitled');
  const { actions, dialog, isDuplicating } = useModuleActions(module, title);
  const { id: moduleId, status, currentVersion } = module;
  const subtitle = [
    currentVersion > 0 && t('modules.version', { version: currentVersion }),
    t('modules.counts.languages', { count: summary.languageCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card padding="list" style={styles.card}>
      <ListRow
        leading={<PictureTile pictureId={summary.pictureId} />}
        title={title}
        subtitle={subtitle}
        onPress={() =>
          navigation.navigate(status === 'draft' ? 'ModuleEditor' : 'ModuleDetail', { moduleId })
        }
        action={
          isDuplicating ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primaryText}
              style={styles.indicator}
            />
          ) : (
            <ActionMenu title={title} actions={actions} />
          )
        }
      >
        <ModuleChips status={status} {...summary} />
      </ListRow>
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: spacing.none },
  indicator: { width: sizes.touchTarget },
});
