import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

interface AddItemButtonProps {
  stage: 'steps' | 'quiz';
  isFull: boolean;
  onAdd: () => void;
}

export function AddItemButton({ stage, isFull, onAdd }: AddItemButtonProps) {
  const { t } = useTranslation();
  if (!isFull) return <Button variant="text" icon="plus" label={t(`modules.${stage}.add`)} onPress={onAdd} />;
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t(`modules.${stage}.full`)}
    </AppText>
  );
}
