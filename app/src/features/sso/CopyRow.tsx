import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';

export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    showToast(t('common.copied'));
  }

  return (
    <ListRow
      title={label}
      subtitle={value}
      action={
        <IconButton
          icon="content-copy"
          accessibilityLabel={t('sso.copy', { label })}
          onPress={() => void copyValue()}
        />
      }
    />
  );
}
