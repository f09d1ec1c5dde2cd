import { exportReport, type ReportFilters, type ReportFormat } from '@lanyard/domain/api/reports';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

const REPORT_DIRECTORY = 'cache/reports';

/** On Android the share sheet closes before the recipient has read the file. */
const DELETE_DELAY_MS = 2 * MINUTE_MS;

/** Builds an export and downloads it. A PDF opens its preview, and any other file the share sheet. */
export function useReportExport(filters: ReportFilters) {
  const { t } = useTranslation();
  const { api, files, shareSheet } = useServices();
  const { orgId } = useManagedOrganisation();
  const navigation = useNavigation();
  /** Null while the server builds the file. */
  const [downloadProgress, setDownloadProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const deleteTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Deleting on mount removes the files of a process that was terminated.
  useEffect(() => {
    const deleteFiles = () => void files.delete(REPORT_DIRECTORY);
    deleteFiles();
    return () => {
      clearTimeout(deleteTimerRef.current);
      controllerRef.current?.abort();
      deleteFiles();
    };
  }, [files]);

  const mutation = useMutation({
    async mutationFn(format: ReportFormat) {
      const { signal } = (controllerRef.current = new AbortController());
      clearTimeout(deleteTimerRef.current);
      setDownloadProgress(null);
      const { url, fileName, mime } = await api.call(exportReport, { orgId, filters, format });
      if (signal.aborted) return;

      const path = `${REPORT_DIRECTORY}/${fileName}`;
      await files.delete(REPORT_DIRECTORY);
      await files.download(url, path, {
        signal,
        onProgress: ({ transferredBytes, totalBytes }) =>
          setDownloadProgress(totalBytes ? transferredBytes / totalBytes : 0),
      });
      if (mime === 'application/pdf')
        return navigation.navigate('ReportPreview', { path, title: t(`reports.formats.${format}.title`) });

      await shareSheet.shareFile(path, mime);
      deleteTimerRef.current = setTimeout(() => void files.delete(path), DELETE_DELAY_MS);
    },
  });

  function cancel(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return {
    start: mutation.mutate,
    isPending: mutation.isPending,
    error: mutation.error,
    downloadProgress,
    cancel,
  };
}

export type ReportExport = ReturnType<typeof useReportExport>;
