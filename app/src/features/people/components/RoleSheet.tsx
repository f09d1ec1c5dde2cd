import { changeMemberRole } from '@lanyard/domain/api/people';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Directory } from '@lanyard/domain/people/directory';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/showToast';
import { useCallable } from '../../../data/useCallable';
import { useSession } from '../../../session/SessionContext';
import { SaveFooter } from '../../../data/SaveFooter';
import { AccessFields, useAccessForm } from './AccessFields';

interface RoleSheetProps {
  member: Membership;
  directory: Directory;
  onClose: () => void;
}

export function RoleSheet({ member, directory, onClose }: RoleSheetProps) {
  const { t } = useTranslation();
  const { orgId, userId } = member;
  const isSelf = useSession().userId === userId;
  const mutation = useCallable(changeMemberRole);
  const { control, handleSubmit } = useAccessForm({
    role: member.role,
    siteIds: member.supervisedSiteIds.filter((id) => directory.sitesById.has(id)),
  });
  const role = useWatch({ control, name: 'role' });

  function finishSaving() {
    showToast(t('common.saved'));
    onClose();
  }
  const submit = handleSubmit((access) =>
    mutation.mutate({ ...access, orgId, userId }, { onSuccess: finishSaving }),
  );

  return (
    <Sheet
      visible
      title={t('people.member.changeRole')}
      onClose={onClose}
      footer={
        <SaveFooter
          label={t('common.save')}
          mutation={mutation}
          errorNamespace="people"
          onPress={() => void submit()}
        />
      }
    >
      <AccessFields control={control} sites={directory.sites} />
      {isSelf && role !== 'admin' && (
        <Banner tone="warning" message={t('people.member.selfDemotionMessage')} />
      )}
    </Sheet>
  );
}
