import { getLocalisedText, type LocalisedText } from '@lanyard/domain/entities/moduleVersion';
import type { VersionContent } from '@lanyard/domain/modules/createVersionContent';
import { createContext, useContext, type ReactNode } from 'react';
import { NarratorProvider } from './listen/NarratorProvider';

export interface Player {
  content: VersionContent;
  /** The language of the content, which can differ from that of the interface. */
  language: string;
  setLanguage: (language: string) => void;
  resolveMediaUri: (mediaKey: string) => Promise<string>;
  onClose: () => void;
  /** False for a preview or a review. */
  isRecorded: boolean;
}

const PlayerContext = createContext<Player | null>(null);

export function PlayerProvider({ children, ...player }: Player & { children: ReactNode }) {
  return (
    <PlayerContext.Provider value={player}>
      <NarratorProvider>{children}</NarratorProvider>
    </PlayerContext.Provider>
  );
}

export function usePlayer() {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('usePlayer was called outside a PlayerProvider');
  const getText = (text: LocalisedText) =>
    getLocalisedText(text, player.language, player.content.sourceLanguage);
  return { ...player, getText };
}
