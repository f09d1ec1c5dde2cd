import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { createQueryClient } from '../data/createQueryClient';
import { LocalisedDesignProvider } from '../i18n/LocalisedDesignProvider';
import { useServices } from '../services/ServicesContext';
import { createDeviceStorage, type JsonStorage } from '../storage/jsonStorage';
import { useStoredValue } from '../storage/useStoredValue';

const languageSchema = z.string();

interface Device {
  storage: JsonStorage;
  /** Undefined until a language is chosen on this phone. */
  language: string | undefined;
  setLanguage(language: string): void;
}

const DeviceContext = createContext<Device | null>(null);

export function SignedOutScope({ children }: { children: ReactNode }) {
  const services = useServices();
  const [storage] = useState(() => createDeviceStorage(services.storage));
  const [queryClient] = useState(() => createQueryClient(storage));
  const {
    isLoaded,
    value: language,
    setValue: setLanguage,
  } = useStoredValue(storage, 'language', languageSchema);
  const device = useMemo(() => ({ storage, language, setLanguage }), [storage, language, setLanguage]);

  if (!isLoaded) return null;
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <LocalisedDesignProvider language={language ?? 'en'}>{children}</LocalisedDesignProvider>
      </QueryClientProvider>
    </DeviceContext>
  );
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice was called outside a SignedOutScope');
  return device;
}
