import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteModule } from '@lanyard/domain/organisation/siteModules';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useModuleText } from '../training/useModuleText';

/** `children` follow the list, inside its card. */
export function RequiredModules({ modules, children }: { modules: SiteModule[]; children?: ReactNode }) {
  const { t } = useTranslation();
  const { getTitle, formatLength } = useModuleText();

  return (
    <>
      <SectionTitle title={t('scan.join.modules')} />
      {modules.length === 0 ? (
        <AppText color="textMuted">{t('scan.join.noModules')}</AppText>
      ) : (
        <Card padding="list">
          {modules.map((module) => (
            <ListRow
              key={module.moduleId}
              {...getTitle(module)}
              pictureId={module.pictureId}
              subtitle={formatLength(module, module.sizeBytes)}
            />
          ))}
          {children}
        </Card>
      )}
    </>
  );
}
