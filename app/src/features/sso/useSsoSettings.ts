import { getSsoSettings } from '@lanyard/domain/api/sso';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

export function useSsoSettings() {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  return useSavedQuery({
    queryKey: ['ssoSettings', orgId],
    schema: getSsoSettings.response,
    queryFn: () => api.call(getSsoSettings, { orgId }),
    isSaved: false,
  });
}
