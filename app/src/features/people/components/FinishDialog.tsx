import type { Membership } from '@lanyard/domain/entities/membership';
import type { Site } from '@lanyard/domain/entities/site';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ConfirmActionDialog } from '../../../data/ConfirmActionDialog';
import { useMemberName } from '../hooks/useMemberName';
import { useMemberUpdate } from '../hooks/useMemberUpdate';

interface FinishDialogProps {
  site: Site;
  members: Membership[];
  onSaved: () => void;
  onClose: () => void;
}

export function FinishDialog({ site, members, onSaved, onClose }: FinishDialogProps) {
  const { t } = useTranslation();
  const name = useMemberName(members[0]);
  const { applyChange, progressLabel, successMessage } = useMemberUpdate(members);

  return (
    <ConfirmActionDialog
      title={t('people.change.finishTitle', { name: site.name })}
      message={t('people.change.finishMessage', { count: members.length, name })}
      confirmLabel={t('people.change.finishConfirm')}
      successMessage={successMessage}
      errorNamespace="people"
      action={() => applyChange({ type: 'finishAtSite', siteId: site.id }).then(onSaved)}
      onClose={onClose}
    >
      {progressLabel && <AppText color="textMuted">{progressLabel}</AppText>}
    </ConfirmActionDialog>
  );
}
