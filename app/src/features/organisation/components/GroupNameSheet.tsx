import { createCrew, createJobRole, renameCrew, renameJobRole } from '@lanyard/domain/api/organisation';
import { nameSchema } from '@lanyard/domain/fields';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from '../../../components/createZodResolver';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useRequestIdGetter } from '../../../data/useRequestId';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';
import type { Group } from '../Group';
import { SaveFooter } from '../../../data/SaveFooter';

/** Where a list of crews or job roles belongs. */
export type GroupScope = { entityType: 'crew'; siteId: string } | { entityType: 'jobRole' };

interface GroupNameSheetProps {
  scope: GroupScope;
  /** Omit to add one. */
  group?: Group;
  onClose: () => void;
}

const formSchema = z.object({ name: nameSchema });

function useSaveName({ scope, group, onClose }: GroupNameSheetProps) {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const getRequestId = useRequestIdGetter();

  function saveName(name: string): Promise<unknown> {
    const requestId = getRequestId({ name });
    if (scope.entityType === 'crew') {
      return group
        ? api.call(renameCrew, { orgId, crewId: group.id, name })
        : api.call(createCrew, { orgId, siteId: scope.siteId, name, requestId });
    }
    return group
      ? api.call(renameJobRole, { orgId, jobRoleId: group.id, name })
      : api.call(createJobRole, { orgId, name, requestId });
  }
  return useMutation({ mutationFn: saveName, onSuccess: onClose });
}

/** Adds or renames a crew or job role. Mount it only while it is open. */
export function GroupNameSheet(props: GroupNameSheetProps) {
  const { scope, group, onClose } = props;
  const { t } = useTranslation();
  const mutation = useSaveName(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: createZodResolver(formSchema),
    defaultValues: { name: group?.name ?? '' },
  });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const submit = () => void handleSubmit(({ name }) => mutation.mutate(name))();

  return (
    <Sheet
      visible
      title={t(`organisation.${scope.entityType}.${group ? 'rename' : 'add'}`)}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={
        <SaveFooter
          label={t('common.save')}
          mutation={mutation}
          errorNamespace="organisation"
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t(`organisation.${scope.entityType}.name`)}
        placeholder={t(`organisation.${scope.entityType}.placeholder`)}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <DiscardDialog
        visible={isConfirmingClose}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  );
}
