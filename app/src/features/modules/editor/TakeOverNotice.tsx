import { transferDraftOwnership } from '@lanyard/domain/api/modules';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useWorkforce } from '../../../data/WorkforceProvider';
import { useUserId } from '../../../session/UserScope';
import type { DraftSession } from '../draft/DraftSession';

interface TakeOverNoticeProps {
  session: DraftSession;
  ownerId: string;
  onPreview: () => void;
}

export function TakeOverNotice({ session, ownerId, onPreview }: TakeOverNoticeProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const getErrorMessage = useErrorMessage('modules');
  const transfer = useCallable(transferDraftOwnership, { isReadOnly: true });
  const owner = useWorkforce().data?.find((member) => member.userId === ownerId);

  function takeOver() {
    const request = { orgId: session.getDraft().orgId, moduleId: session.moduleId, ownerId: userId };
    transfer.mutate(request, { onSuccess: () => void session.sync() });
  }

  return (
    <EmptyState
      pictureId="padlock"
      title={t('modules.takeOver.title', { name: owner?.displayName || t('modules.takeOver.anotherAdmin') })}
      message={t('modules.takeOver.message')}
      action={{ label: t('modules.takeOver.action'), loading: transfer.isPending, onPress: takeOver }}
    >
      <Button variant="secondary" label={t('modules.preview')} onPress={onPreview} />
      {transfer.error && <Banner tone="danger" message={getErrorMessage(transfer.error)} />}
    </EmptyState>
  );
}
