import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { Narrator } from './Narrator';

const NarratorContext = createContext<Narrator | null>(null);

export function NarratorProvider({ children }: { children: ReactNode }) {
  const { speech } = useServices();
  const [narrator] = useState(() => new Narrator(speech));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') narrator.stop();
    });
    return () => subscription.remove();
  }, [narrator]);

  return <NarratorContext.Provider value={narrator}>{children}</NarratorContext.Provider>;
}

export function useNarrator(): Narrator {
  const narrator = useContext(NarratorContext);
  if (!narrator) throw new Error('useNarrator was called outside a NarratorProvider');
  return narrator;
}
