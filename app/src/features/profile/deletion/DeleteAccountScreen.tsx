import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Screen } from '../../../components/Screen';
import { QueryContent } from '../../../data/QueryContent';
import { useErrorMessage } from '../../../data/useErrorMessage';
import type { RootScreenProps } from '../../../navigation/types';
import { DataExportRow } from '../DataExportRow';
import { DeletionEffects } from './DeletionEffects';
import { DeletionNotices } from './DeletionNotices';
import { useAccountDeletion } from './useAccountDeletion';
import { useDeletionPreview } from './useDeletionPreview';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('profile');
  const result = useDeletionPreview();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelDeletion(): void {
    deletion.reset();
    setIsConfirming(false);
  }

  const footer = result.data && (
    <Button
      variant="danger"
      label={t('profile.deletion.action')}
      disabled={result.data.organisationsToHandOver.length > 0}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={t('profile.deletion.title')} onBack={() => navigation.goBack()} footer={footer}>
      <QueryContent result={result}>
        {(preview) => (
          <>
            <DeletionNotices preview={preview} />
            <DeletionEffects preview={preview} />
            <AppText color="textSecondary">{t('profile.deletion.downloadFirst')}</AppText>
            <Card padding="list">
              <DataExportRow />
            </Card>
          </>
        )}
      </QueryContent>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={cancelDeletion}
      />
    </Screen>
  );
}
