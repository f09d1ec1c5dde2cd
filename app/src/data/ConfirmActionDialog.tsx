import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { showToast } from '../components/showToast';
import { useErrorMessage } from './useErrorMessage';

interface ConfirmActionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** The locale namespace that words the action's refusals. */
  errorNamespace: string;
  action: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a destructive action, and stays open with the cause if it fails. Mount it only while it is open. */
export function ConfirmActionDialog({
  successMessage,
  errorNamespace,
  action,
  onClose,
  ...dialogProps
}: ConfirmActionDialogProps) {
  const getErrorMessage = useErrorMessage(errorNamespace);
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess() {
      showToast(successMessage);
      onClose();
    },
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      visible
      destructive
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
