import type { Site } from '@lanyard/domain/entities/site';
import { createJoinLink } from '@lanyard/domain/links';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { ArchiveDialog } from './ArchiveDialog';

export function SiteMenu({ site, code }: { site: Site; code: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, shareSheet } = useServices();
  const { isAdmin } = useManagedOrganisation();
  const [isArchiving, setIsArchiving] = useState(false);

  const link = createJoinLink(settings.publicOrigin, code);
  const shareAction: MenuAction = {
    label: t('organisation.code.share'),
    icon: 'share-variant-outline',
    onPress: () =>
      void shareSheet.shareText(t('organisation.code.shareMessage', { name: site.name, link, code })),
  };
  const adminActions: MenuAction[] = [
    {
      label: t('organisation.site.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('SiteForm', { siteId: site.id }),
    },
    {
      label: t('organisation.site.archive'),
      icon: 'archive-outline',
      destructive: true,
      onPress: () => setIsArchiving(true),
    },
  ];

  return (
    <>
      <ActionMenu title={site.name} actions={isAdmin ? [shareAction, ...adminActions] : [shareAction]} />
      {isArchiving && <ArchiveDialog entityType="site" group={site} onClose={() => setIsArchiving(false)} />}
    </>
  );
}
