import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import { Stack } from '../components/Stack';
import { useErrorMessage } from './useErrorMessage';

interface SaveFooterProps {
  label: string;
  icon?: IconName;
  mutation: { isPending: boolean; error: unknown };
  /** The locale namespace that words the mutation's refusals. */
  errorNamespace: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A form's button, under the cause of its last failure. */
export function SaveFooter({ label, icon, mutation, errorNamespace, disabled, onPress }: SaveFooterProps) {
  const getErrorMessage = useErrorMessage(errorNamespace);
  return (
    <Stack gap="sm">
      {mutation.error ? <Banner tone="danger" message={getErrorMessage(mutation.error)} /> : null}
      <Button label={label} icon={icon} loading={mutation.isPending} disabled={disabled} onPress={onPress} />
    </Stack>
  );
}
