import { MAX_FILE_NAME_LENGTH } from '@lanyard/domain/api/documents';
import {
  checkDocument,
  checkDocumentSize,
  DOCUMENT_MIME_TYPES,
} from '@lanyard/domain/documents/checkDocument';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { CheckedFile } from './usePendingDocument';

type DocumentSource = 'files' | 'camera';

/** Picks a file and runs the pre-upload check on it. Cancelling keeps the earlier file. */
export function useDocumentPicker() {
  const { pickers } = useServices();
  const [file, setFile] = useState<CheckedFile | null>(null);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(source: DocumentSource) {
      // Every type is offered, so that a .doc file gets an explanation instead of being greyed out.
      const picked = await (source === 'camera' ? pickers.takePhoto() : pickers.pickDocument());
      if (!picked) return;

      setFile(null);
      const { uri, fileName, sizeBytes, blob } = picked;
      checkDocumentSize(sizeBytes);
      const { format, pageCount } = checkDocument(new Uint8Array(await blob.arrayBuffer()));
      setFile({
        uri,
        fileName: fileName.slice(-MAX_FILE_NAME_LENGTH),
        mime: DOCUMENT_MIME_TYPES[format],
        sizeBytes,
        pageCount,
      });
    },
  });

  return { file, pickFile: mutate, clearFile: () => setFile(null), isChecking: isPending, error };
}
