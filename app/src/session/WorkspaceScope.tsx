import type { ReactNode } from 'react';
import { WorkforceProvider } from '../data/WorkforceProvider';
import { TrainingFiguresProvider } from '../features/dashboard/TrainingFiguresProvider';
import { LocalisedDesignProvider } from '../i18n/LocalisedDesignProvider';
import { useSession } from './SessionContext';

/** Mounts `children` anew when the workspace or the person's role in it changes. Admin screens are in English. */
export function WorkspaceScope({ children }: { children: ReactNode }) {
  const { workspace, profile } = useSession();

  if (workspace.type !== 'admin') {
    return (
      <LocalisedDesignProvider key={workspace.type} language={profile.preferredLanguage}>
        {children}
      </LocalisedDesignProvider>
    );
  }
  const { membership, initialTab } = workspace;
  return (
    <WorkforceProvider key={`${membership.id} ${membership.role} ${initialTab}`}>
      <TrainingFiguresProvider>
        <LocalisedDesignProvider language="en">{children}</LocalisedDesignProvider>
      </TrainingFiguresProvider>
    </WorkforceProvider>
  );
}
