import { extractDocumentText } from '@lanyard/domain/api/documents';
import { sourceDocumentSchema, type OcrProgress } from '@lanyard/domain/entities/sourceDocument';
import { getKeyOrgId } from '@lanyard/domain/media/mediaKey';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useUpload } from '../media/UploadQueueProvider';
import type { PendingDocument } from './usePendingDocument';

function useOcrProgress(fileKey: string, isEnabled: boolean): OcrProgress | null {
  const { database } = useServices();
  const [progress, setProgress] = useState<OcrProgress | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return database.subscribeToQuery(
      {
        collection: 'sourceDocuments',
        where: [
          ['orgId', '==', getKeyOrgId(fileKey)],
          ['fileKey', '==', fileKey],
        ],
      },
      ({ documents }) => {
        const ocrProgress = sourceDocumentSchema.safeParse(documents[0]).data?.ocrProgress;
        if (ocrProgress) setProgress(ocrProgress);
      },
      // The call itself reports any failure.
      () => setProgress(null),
    );
  }, [database, fileKey, isEnabled]);

  return progress;
}

/** Waits for the upload, then has the server extract the text. */
export function useExtractedText({ fileKey, fileName, kind }: PendingDocument) {
  const { api } = useServices();
  const upload = useUpload(fileKey);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['extractedText', fileKey, fileName, kind],
    queryFn: () => api.call(extractDocumentText, { fileKey, fileName, kind }),
    enabled: upload === undefined,
    networkMode: 'always',
    retry: false,
    staleTime: 'static',
  });

  return {
    extraction: data,
    isUploading: upload !== undefined,
    ocrProgress: useOcrProgress(fileKey, isFetching),
    error: upload?.status === 'refused' ? upload.error : isFetching ? null : error,
    retry: () => void refetch(),
  };
}
