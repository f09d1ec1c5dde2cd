import { verifyPassport } from '@lanyard/domain/api/passport';
import { useId } from 'react';
import { useSavedQuery } from '../../../data/useSavedQuery';
import { useServices } from '../../../services/ServicesContext';

/** Another person's records are never saved, and each scan asks the server again. */
export function useVerification(token: string) {
  const { api } = useServices();
  const screenId = useId();
  return useSavedQuery({
    queryKey: ['verification', screenId, token],
    schema: verifyPassport.response,
    queryFn: () => api.call(verifyPassport, { token }),
    isSaved: false,
  });
}
