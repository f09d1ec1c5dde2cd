import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useModules } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { useRefresh } from '../../data/useRefresh';
import { AdminHeader } from '../../navigation/AdminHeader';
import { ModuleList } from './list/ModuleList';
import { NewModuleSheet } from './list/NewModuleSheet';

export function ModulesScreen() {
  const { t } = useTranslation();
  const modules = useModules();
  const refresh = useRefresh(modules.refetch);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <AdminHeader
      title={t('tabs.Modules')}
      {...refresh}
      footer={<Button icon="plus" label={t('modules.list.new')} onPress={() => setIsCreating(true)} />}
    >
      <QueryContent result={modules}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              pictureId="books"
              title={t('modules.list.emptyTitle')}
              message={t('modules.list.emptyMessage')}
            />
          ) : (
            <ModuleList modules={data} />
          )
        }
      </QueryContent>
      {isCreating && <NewModuleSheet onClose={() => setIsCreating(false)} />}
    </AdminHeader>
  );
}
