import { removeSsoSettings, verifySsoDomain, type SsoSettings } from '@lanyard/domain/api/sso';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useManagedOrganisation } from '../../session/SessionContext';
import { ConfirmActionDialog } from '../../data/ConfirmActionDialog';
import { SaveFooter } from '../../data/SaveFooter';
import { CopyRow } from './CopyRow';

interface SsoStatusProps {
  settings: SsoSettings;
  onEdit: () => void;
  onBack: () => void;
}

export function SsoStatus({ settings, onEdit, onBack }: SsoStatusProps) {
  const { t } = useTranslation();
  const { orgId } = useManagedOrganisation();
  const verify = useCallable(verifySsoDomain);
  const remove = useCallable(removeSsoSettings);
  const [isRemoving, setIsRemoving] = useState(false);
  const { domain, issuer, clientId, isVerified, dnsRecord } = settings;

  const verifyFooter = (
    <SaveFooter
      label={t('sso.verify')}
      mutation={verify}
      errorNamespace="sso"
      onPress={() => verify.mutate({ orgId }, { onSuccess: () => showToast(t('sso.verified')) })}
    />
  );

  return (
    <Screen title={t('sso.title')} onBack={onBack} footer={isVerified ? undefined : verifyFooter}>
      {isVerified ? (
        <Banner tone="success" title={t('sso.active')} message={t('sso.activeBody', { domain })} />
      ) : (
        <>
          <Banner tone="warning" title={t('sso.pending')} message={t('sso.pendingBody', { domain })} />
          <Card padding="list">
            <CopyRow label={t('sso.recordName')} value={dnsRecord.name} />
            <CopyRow label={t('sso.recordValue')} value={dnsRecord.value} />
          </Card>
        </>
      )}
      <Card padding="list">
        <ListRow icon="at" title={t('sso.domain')} subtitle={domain} />
        <ListRow icon="shield-key-outline" title={t('sso.issuer')} subtitle={issuer} />
        <ListRow icon="identifier" title={t('sso.clientId')} subtitle={clientId} />
      </Card>
      <Card padding="list">
        <ListRow icon="pencil-outline" title={t('sso.edit')} onPress={onEdit} />
        <ListRow icon="link-off" destructive title={t('sso.remove')} onPress={() => setIsRemoving(true)} />
      </Card>
      {isRemoving && (
        <ConfirmActionDialog
          title={t('sso.removeTitle')}
          message={t('sso.removeMessage', { domain })}
          confirmLabel={t('sso.remove')}
          successMessage={t('sso.removed')}
          errorNamespace="sso"
          action={() => remove.mutateAsync({ orgId })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
