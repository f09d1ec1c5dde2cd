import { parseAppLink, type AppLink } from '@lanyard/domain/links';
import * as Linking from 'expo-linking';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useServices } from '../services/ServicesContext';
import { createDeviceStorage } from '../storage/jsonStorage';
import { useStoredValue } from '../storage/useStoredValue';

const joinCodeSchema = z.string().nullable();

interface PendingLinks {
  /** A sign-in or Passport link that no screen has handled yet. */
  link: Exclude<AppLink, { type: 'join' }> | null;
  clearLink(): void;
  /** Stored on the device, so that it survives sign-in and a restart. */
  joinCode: string | null;
  setJoinCode(code: string | null): void;
}

const PendingLinkContext = createContext<PendingLinks | null>(null);

/** Receives the links that open the app, on a cold or a warm start. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { settings, storage } = useServices();
  const deviceStorage = useMemo(() => createDeviceStorage(storage), [storage]);
  const { value: joinCode = null, setValue: setJoinCode } = useStoredValue(
    deviceStorage,
    'joinCode',
    joinCodeSchema,
  );
  const [link, setLink] = useState<PendingLinks['link']>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (url === null) return;
      const ownPrefix = Linking.createURL('/').replace(/\/?$/, '/');
      const appLink = parseAppLink(url, [ownPrefix, `${settings.publicOrigin}/`, `${settings.appScheme}://`]);
      if (appLink?.type === 'join') setJoinCode(appLink.code);
      else if (appLink) setLink(appLink);
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', (event) => receiveUrl(event.url));
    return () => subscription.remove();
  }, [settings, setJoinCode]);

  const value = useMemo(
    () => ({ link, clearLink: () => setLink(null), joinCode, setJoinCode }),
    [link, joinCode, setJoinCode],
  );
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}

export function usePendingLinks(): PendingLinks {
  const value = useContext(PendingLinkContext);
  if (!value) throw new Error('usePendingLinks was called outside a PendingLinkProvider');
  return value;
}
