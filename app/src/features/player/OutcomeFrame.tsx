import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ListenButton } from './listen/ListenButton';
import { ListenNotice } from './listen/ListenNotice';
import type { Script } from './listen/script';
import { usePlayer } from './PlayerContext';

interface OutcomeFrameProps {
  script: Script;
  actions: ReactNode;
  children: ReactNode;
}

/** The top bar and footer around a quiz result or a completion. */
export function OutcomeFrame({ script, actions, children }: OutcomeFrameProps) {
  const { onClose } = usePlayer();
  return (
    <Screen
      onClose={onClose}
      trailing={<ListenButton script={script} />}
      footer={<DoubleTapGuard>{actions}</DoubleTapGuard>}
    >
      <ListenNotice />
      {children}
    </Screen>
  );
}
