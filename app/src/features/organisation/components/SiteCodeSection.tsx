import { regenerateSiteCode } from '@lanyard/domain/api/organisation';
import type { Site } from '@lanyard/domain/entities/site';
import { createJoinLink } from '@lanyard/domain/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CodeTiles } from '../../../components/CodeTiles';
import { QrCode } from '../../../components/QrCode';
import { Stack } from '../../../components/Stack';
import { useCallable } from '../../../data/useCallable';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { useSitePoster } from '../hooks/useSitePoster';
import { ConfirmActionDialog } from '../../../data/ConfirmActionDialog';

export function SiteCodeSection({ site, code }: { site: Site; code: string }) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { orgId, isAdmin } = useManagedOrganisation();
  const poster = useSitePoster(site, code);
  const regeneration = useCallable(regenerateSiteCode);
  // Held while the dialog is open, so that a retry cannot void the code that replaced it.
  const [codeToVoid, setCodeToVoid] = useState<string>();

  return (
    <>
      <Card>
        <Stack align="center">
          <QrCode
            value={createJoinLink(settings.publicOrigin, code)}
            accessibilityLabel={t('organisation.code.qrLabel', { name: site.name })}
          />
          <CodeTiles code={code} accessibilityLabel={t('organisation.code.label')} />
          <AppText variant="caption" color="textMuted" align="center">
            {t('organisation.code.hint')}
          </AppText>
        </Stack>
      </Card>
      <Button
        label={t('organisation.code.printPoster')}
        icon="printer-outline"
        loading={poster.isPending}
        onPress={poster.sharePoster}
      />
      {isAdmin && (
        <Button
          variant="secondary"
          label={t('organisation.code.regenerate')}
          icon="refresh"
          onPress={() => setCodeToVoid(code)}
        />
      )}
      {codeToVoid && (
        <ConfirmActionDialog
          title={t('organisation.code.regenerateTitle')}
          message={t('organisation.code.regenerateMessage', { code: codeToVoid })}
          confirmLabel={t('organisation.code.regenerateConfirm')}
          successMessage={t('organisation.code.regeneratedToast')}
          errorNamespace="organisation"
          action={() => regeneration.mutateAsync({ orgId, siteId: site.id, code: codeToVoid })}
          onClose={() => setCodeToVoid(undefined)}
        />
      )}
    </>
  );
}
