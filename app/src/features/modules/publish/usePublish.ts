import { publishModule, type AssignmentPolicy } from '@lanyard/domain/api/modules';
import { useMutation } from '@tanstack/react-query';
import { useCallable } from '../../../data/useCallable';
import { playHaptic } from '../../../theme/haptics';
import type { DraftSession } from '../draft/DraftSession';

/** Saves the draft, then publishes it if it is still the content with `draftHash` that the admin was shown. */
export function usePublish(session: DraftSession, draftHash: string) {
  const { mutateAsync: callPublishModule } = useCallable(publishModule);

  return useMutation({
    async mutationFn(assignmentPolicy: AssignmentPolicy) {
      const { moduleId } = session;
      await session.flush();

      const result = await callPublishModule({
        orgId: session.getDraft().orgId,
        moduleId,
        draftHash,
        assignmentPolicy,
      });
      void session.sync();
      return result;
    },
    onSuccess: () => playHaptic('success'),
  });
}
