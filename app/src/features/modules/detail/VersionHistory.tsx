import type { Module } from '@lanyard/domain/entities/module';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ExpandableList } from '../../../components/ExpandableList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePublishedVersion } from '../usePublishedVersion';

/** A version is a large document, so only a few are read at a time. */
const PAGE_SIZE = 5;

function VersionRow({ module, version }: { module: Module; version: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const moduleVersionId = getModuleVersionId(module.id, version);
  const { data, error } = usePublishedVersion(moduleVersionId);
  const isCurrent = version === module.currentVersion;

  function describeVersion(): string {
    if (!data) return error ? getErrorMessage(error) : t('common.loading');
    return [
      formatInstant(data.publishedAt, 'long'),
      t('modules.counts.steps', { count: data.steps.length }),
      t('modules.counts.languages', { count: data.languages.length }),
    ].join(' · ');
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={isCurrent ? 'check-decagram-outline' : 'history'}
          tone={isCurrent ? 'success' : 'neutral'}
        />
      }
      title={t(isCurrent ? 'modules.detail.currentVersion' : 'modules.version', { version })}
      subtitle={describeVersion()}
      onPress={() => navigation.navigate('ModulePreview', { moduleId: module.id, moduleVersionId })}
    />
  );
}

export function VersionHistory({ module }: { module: Module }) {
  const { t } = useTranslation();

  const versions = Array.from({ length: module.currentVersion }, (_, index) => module.currentVersion - index);

  return (
    <>
      <SectionTitle title={t('modules.detail.history')} />
      <Card padding="list">
        <ExpandableList
          items={versions}
          pageSize={PAGE_SIZE}
          renderItem={(version) => <VersionRow key={version} module={module} version={version} />}
        />
      </Card>
    </>
  );
}
