import { checkPassport } from '@lanyard/domain/api/passport';
import { passportShareSchema } from '@lanyard/domain/entities/passportShare';
import { useDocuments } from '../../data/useDocuments';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useUserId } from '../../session/UserScope';

/** The key names no completion, so a new one never hides the saved checks of the others. */
export const RECORD_CHECKS_QUERY_KEY = ['passportChecks'];

export function useRecordChecks(isEnabled: boolean) {
  const { api } = useServices();
  return useSavedQuery({
    queryKey: RECORD_CHECKS_QUERY_KEY,
    schema: checkPassport.response,
    queryFn: () => api.call(checkPassport, {}),
    isEnabled,
  });
}

/** Includes expired and revoked shares. */
export function useShares() {
  const userId = useUserId();
  return useDocuments(
    { collection: 'passportShares', where: [['userId', '==', userId]] },
    passportShareSchema,
    { isLive: true },
  );
}
