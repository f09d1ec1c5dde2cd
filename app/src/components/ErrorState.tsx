import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The cause, in the user's words. */
  message?: string;
  title?: string;
  onRetry?: () => void;
  /** Uses the offline picture and wording. */
  offline?: boolean;
  compact?: boolean;
}

export function ErrorState({ message, title, onRetry, offline, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      pictureId={offline ? 'antenna' : 'barrier'}
      title={title ?? (offline ? t('common.offlineTitle') : t('common.errorTitle'))}
      message={message ?? (offline ? t('common.offlineMessage') : t('common.errorMessage'))}
      compact={compact}
    >
      {/* Secondary, because the screen's footer keeps the primary action. */}
      {onRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          compact={compact}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
