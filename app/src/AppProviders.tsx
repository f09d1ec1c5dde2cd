import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useQueryManagers } from './data/useQueryManagers';
import { ErrorBoundary } from './ErrorBoundary';
import { UploadQueueProvider } from './features/media/UploadQueueProvider';
import { i18n } from './i18n/i18n';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import type { Services } from './services/Services';
import { ServicesProvider } from './services/ServicesContext';
import { SessionProvider } from './session/SessionProvider';
import { SignedOutScope } from './session/SignedOutScope';
import { useAuthUserId } from './session/useAuthUserId';
import { UserScope } from './session/UserScope';
import { WorkspaceScope } from './session/WorkspaceScope';
import { SyncProvider } from './sync/SyncProvider';

interface AppProvidersProps {
  services: Services;
  /** Rendered when nobody is signed in. */
  signedOut: ReactNode;
  /** Rendered once the signed-in user's session is known. */
  children: ReactNode;
}

export function AppProviders({ services, signedOut, children }: AppProvidersProps) {
  const userId = useAuthUserId(services.auth);
  useQueryManagers(services.network);

  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <PendingLinkProvider>
          <ErrorBoundary>
            {userId === null && <SignedOutScope>{signedOut}</SignedOutScope>}
            {userId && (
              <UserScope key={userId} userId={userId}>
                <SessionProvider>
                  <SyncProvider>
                    <UploadQueueProvider>
                      <WorkspaceScope>{children}</WorkspaceScope>
                    </UploadQueueProvider>
                  </SyncProvider>
                </SessionProvider>
              </UserScope>
            )}
          </ErrorBoundary>
        </PendingLinkProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}
