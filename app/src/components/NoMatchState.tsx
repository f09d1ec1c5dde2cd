import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The state of a list whose search or filters exclude every entry. */
export function NoMatchState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      pictureId="magnifier"
      title={t('filters.noMatchTitle')}
      message={t('filters.noMatchMessage')}
    >
      <Button variant="text" label={t('filters.clear')} onPress={onClear} />
    </EmptyState>
  );
}
