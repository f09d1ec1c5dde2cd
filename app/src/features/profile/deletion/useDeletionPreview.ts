import { previewDeletion } from '@lanyard/domain/api/profile';
import { useId } from 'react';
import { useSavedQuery } from '../../../data/useSavedQuery';
import { useServices } from '../../../services/ServicesContext';

/** Each visit asks again, because the person may have just handed an organisation over. */
export function useDeletionPreview() {
  const { api } = useServices();
  const screenId = useId();
  return useSavedQuery({
    queryKey: ['deletionPreview', screenId],
    schema: previewDeletion.response,
    queryFn: () => api.call(previewDeletion, {}),
    isSaved: false,
  });
}
