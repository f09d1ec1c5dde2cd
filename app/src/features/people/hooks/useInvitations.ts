import { invitationSchema } from '@lanyard/domain/entities/invitation';
import { useDocuments } from '../../../data/useDocuments';
import { useManagedOrganisation } from '../../../session/SessionContext';

/** Only an admin reads them: for a supervisor the result has no data. */
export function useInvitations() {
  const { orgId, isAdmin } = useManagedOrganisation();
  return useDocuments({ collection: 'invitations', where: [['orgId', '==', orgId]] }, invitationSchema, {
    isLive: true,
    isSaved: false,
    isEnabled: isAdmin,
  });
}
