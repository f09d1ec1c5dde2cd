import { hasErrorCode } from '@lanyard/domain/api/callable';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function that formats a failure to queue or upload a file. */
export function useMediaErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const getErrorMessage = useErrorMessage('media');

  return (error) =>
    hasErrorCode(error, 'media-too-large')
      ? t('media.tooLarge', {
          size: formatSize(Number(error.parameters.sizeBytes)),
          maxSize: formatSize(Number(error.parameters.maxSizeBytes)),
        })
      : getErrorMessage(error);
}
