import { createSitePoster } from '@lanyard/domain/api/organisation';
import type { Site } from '@lanyard/domain/entities/site';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { decodeBase64, useShareFile } from '../../../data/useShareFile';
import { useServices } from '../../../services/ServicesContext';

export function useSitePoster({ id: siteId, orgId }: Site, code: string) {
  const { t } = useTranslation();
  const { api } = useServices();
  const shareFile = useShareFile();
  const getErrorMessage = useErrorMessage('organisation');

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { pdfBase64 } = await api.call(createSitePoster, { orgId, siteId });
      await shareFile({
        fileName: t('organisation.code.posterFileName', { code }),
        mime: 'application/pdf',
        content: decodeBase64(pdfBase64),
      });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });
  return { sharePoster: () => mutate(), isPending };
}
