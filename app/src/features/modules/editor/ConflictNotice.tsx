import type { ModuleDraft } from '@lanyard/domain/entities/moduleDraft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import type { DraftSession } from '../draft/DraftSession';

/** Asks which copy to keep when the draft changed both here and on another phone. */
export function ConflictNotice({
  session,
  serverDraft,
}: {
  session: DraftSession;
  serverDraft: ModuleDraft;
}) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const [keptCopy, setKeptCopy] = useState<'device' | 'server' | null>(null);

  return (
    <EmptyState
      pictureId="warning"
      title={t('modules.conflict.title')}
      message={t('modules.conflict.message', { time: formatInstant(serverDraft.updatedAt, 'dateTime') })}
      action={{ label: t('modules.conflict.device'), onPress: () => setKeptCopy('device') }}
    >
      <Button
        variant="secondary"
        label={t('modules.conflict.server')}
        onPress={() => setKeptCopy('server')}
      />
      {keptCopy && (
        <ConfirmDialog
          visible
          destructive
          title={t(`modules.conflict.${keptCopy}`)}
          message={t(`modules.conflict.${keptCopy}Effect`)}
          confirmLabel={t('common.continue')}
          onConfirm={() => void session.resolveConflict(keptCopy)}
          onCancel={() => setKeptCopy(null)}
        />
      )}
    </EmptyState>
  );
}
