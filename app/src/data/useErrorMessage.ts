import { ApiError } from '@lanyard/domain/api/callable';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageFullError } from '../services/storage/StorageFullError';

/** Returns a function that words an error: as `<namespace>.errors.<code>` if that exists, else as `errors.<code>`. */
export function useErrorMessage(namespace?: string): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (error instanceof StorageFullError) return t('errors.storageFull');
      if (!(error instanceof ApiError)) return t('errors.internal');
      return t([`${namespace}.errors.${error.code}`, `errors.${error.code}`], {
        defaultValue: t('errors.internal'),
        replace: { retryAfterMinutes: 1, ...error.parameters },
      });
    },
    [namespace, t],
  );
}
