import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { SaveFooter } from '../../data/SaveFooter';

export function ReportPreviewScreen({ route, navigation }: RootScreenProps<'ReportPreview'>) {
  const { t } = useTranslation();
  const { path, title } = route.params;
  const { PdfView, files, shareSheet } = useServices();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const share = useMutation({ mutationFn: () => shareSheet.shareFile(path, 'application/pdf') });

  useEffect(() => () => void files.delete(path), [files, path]);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      scrollable={hasPreviewFailed}
      padded={hasPreviewFailed}
      footer={
        <SaveFooter
          label={t('common.share')}
          mutation={share}
          errorNamespace="reports"
          onPress={() => share.mutate()}
        />
      }
    >
      {hasPreviewFailed ? (
        <EmptyState
          pictureId="document"
          title={t('reports.previewFailedTitle')}
          message={t('reports.previewFailed')}
        />
      ) : (
        <PdfView
          path={path}
          accessibilityLabel={t('reports.previewLabel')}
          onError={() => setHasPreviewFailed(true)}
        />
      )}
    </Screen>
  );
}
