import { createCertificate } from '@lanyard/domain/api/passport';
import type { Completion } from '@lanyard/domain/entities/completion';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/showToast';
import { useErrorMessage } from '../../data/useErrorMessage';
import { decodeBase64, useShareFile } from '../../data/useShareFile';
import { useServices } from '../../services/ServicesContext';

const MAX_FILE_TITLE_LENGTH = 40;

/** Keeps only letters and digits of the title, which an employer typed and which becomes part of a path. */
function getFileName({ moduleTitle, completedDate }: Completion): string {
  const words = moduleTitle.slice(0, MAX_FILE_TITLE_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Certificate', ...words, completedDate].join('-')}.pdf`;
}

interface CertificateButtonProps {
  completion: Completion;
  variant?: 'primary' | 'secondary';
}

export function CertificateButton({ completion, variant }: CertificateButtonProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const shareFile = useShareFile();
  const getErrorMessage = useErrorMessage('passport');

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { pdfBase64 } = await api.call(createCertificate, { completionId: completion.id });
      const content = decodeBase64(pdfBase64);
      await shareFile({ fileName: getFileName(completion), mime: 'application/pdf', content });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });

  return (
    <Button
      label={t('passport.entry.certificate')}
      icon="file-certificate-outline"
      variant={variant}
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
