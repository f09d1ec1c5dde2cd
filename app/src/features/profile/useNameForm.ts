import { updateProfile } from '@lanyard/domain/api/profile';
import { nameSchema } from '@lanyard/domain/fields';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createZodResolver } from '../../components/createZodResolver';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useSession } from '../../session/SessionContext';

const formSchema = z.object({ displayName: nameSchema });

export function useNameForm() {
  const getErrorMessage = useErrorMessage();
  const { displayName } = useSession().profile;
  const { mutate, error, isPending, isSuccess } = useCallable(updateProfile);
  const { control, formState, handleSubmit } = useForm({
    resolver: createZodResolver(formSchema),
    defaultValues: { displayName },
  });
  const submit = () => void handleSubmit((values) => mutate(values))();

  return {
    /** Props for a `FormTextField`. */
    fieldProps: {
      control,
      name: 'displayName',
      autoCapitalize: 'words',
      autoComplete: 'name',
      autoCorrect: false,
      enterKeyHint: 'done',
      onSubmitEditing: submit,
    } as const,
    submit,
    isSaving: isPending,
    isSaved: isSuccess,
    hasChanges: formState.isDirty && !isSuccess,
    errorMessage: error && getErrorMessage(error),
  };
}
