import { exportMyData } from '@lanyard/domain/api/profile';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useShareFile } from '../../data/useShareFile';
import { useServices } from '../../services/ServicesContext';
import { RowSpinner } from './RowSpinner';

export function DataExportRow() {
  const { t } = useTranslation();
  const { api } = useServices();
  const shareFile = useShareFile();
  const getErrorMessage = useErrorMessage();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { json } = await api.call(exportMyData, {});
      await shareFile({ fileName: 'lanyard-my-data.json', mime: 'application/json', content: json });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });

  return (
    <ListRow
      icon="file-download-outline"
      title={t('profile.export.title')}
      subtitle={isPending ? t('profile.export.preparing') : t('profile.export.hint')}
      trailing={isPending ? <RowSpinner /> : undefined}
      onPress={() => !isPending && mutate()}
    />
  );
}
