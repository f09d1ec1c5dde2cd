import { hashKey } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { type QueryResult, withData } from '../../data/queryResult';
import { useNow } from '../../data/useNow';
import { useSession } from '../../session/SessionContext';
import { isCompletionItem } from '../outbox/outboxItem';
import { isSuperseded } from '../progress/isSuperseded';
import { useSync } from '../SyncContext';
import { useMyCompletions } from '../useMyCompletions';
import { buildMyTraining } from './buildMyTraining';
import type { MyTraining } from './myTraining';
import { useTrainingPlan } from './useTrainingPlan';

export const MyTrainingContext = createContext<QueryResult<MyTraining> | null>(null);

/** Computes the user's training once, and keeps the downloads in step with it on every screen. */
export function MyTrainingProvider({ children }: { children: ReactNode }) {
  const { outbox, progress, downloader } = useSync();
  const { memberships } = useSession();
  const plan = useTrainingPlan();
  const acknowledgedCompletions = useStore(outbox.store, (state) => state.acknowledgedCompletions);
  const completions = useMyCompletions().data ?? acknowledgedCompletions;
  const outboxItems = useStore(outbox.store, (state) => state.items);
  const startedModules = useStore(progress.store, (state) => state.startedModules);
  const now = useNow();
  const employers = plan.data;

  const training = useMemo(
    () =>
      employers &&
      buildMyTraining({
        employers,
        memberships,
        completions,
        completionItems: outboxItems.filter(isCompletionItem),
        startedModules,
        now,
      }),
    [employers, memberships, completions, outboxItems, startedModules, now],
  );

  useEffect(() => {
    for (const entry of progress.listAll()) {
      if (isSuperseded(entry, completions, now)) void progress.remove(entry.moduleVersionId);
    }
  }, [progress, completions, now]);

  const targets = training?.items.map(({ versionId, isAssigned, isCompleted }) => ({
    versionId,
    isAssigned,
    isCompleted,
  }));
  const targetsHash = hashKey([targets]);
  const updateTargets = useEffectEvent(() => targets && void downloader.setTargets(targets));
  useEffect(() => {
    updateTargets();
  }, [targetsHash]);

  return <MyTrainingContext value={withData(plan, training)}>{children}</MyTrainingContext>;
}
