import { calculateFigures, type Figures } from '@lanyard/domain/dashboard/figures';
import {
  createStatusCalculator,
  getSiteDates,
  type TrainingPlan,
  type WorkerStatus,
} from '@lanyard/domain/dashboard/workerStatus';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useAssignments, useCrews, useSites } from '../../data/organisationQueries';
import { combineResults, withData, type QueryResult } from '../../data/queryResult';
import { useNow } from '../../data/useNow';
import { useWorkforce } from '../../data/WorkforceProvider';
import { useSavedFigures } from './useSavedFigures';

/** In every time zone, a day starts on a quarter hour of UTC. */
const PLAN_INTERVAL_MS = 15 * MINUTE_MS;

interface TrainingFigures {
  /** Held in memory only, so it needs a connection after each start. */
  statuses: QueryResult<{ workers: WorkerStatus[]; plan: TrainingPlan }>;
  /** Counted from `statuses`, or the last saved count until those are known. */
  figures: QueryResult<Figures>;
  isLive: boolean;
}

const TrainingFiguresContext = createContext<TrainingFigures | null>(null);

/** Keeps its identity between the clock's ticks, because a new plan has every worker evaluated again. */
function useTrainingPlan(now: Date): QueryResult<TrainingPlan> {
  const sitesResult = useSites();
  const crewsResult = useCrews();
  const assignmentsResult = useAssignments();
  const sites = sitesResult.data;
  const crews = crewsResult.data;
  const assignments = assignmentsResult.data;
  const planTime = now.getTime() - (now.getTime() % PLAN_INTERVAL_MS);

  const plan = useMemo(
    () =>
      sites && crews && assignments && { sites: getSiteDates(sites, new Date(planTime)), crews, assignments },
    [sites, crews, assignments, planTime],
  );
  return withData(combineResults({ sitesResult, crewsResult, assignmentsResult }), plan);
}

/** Evaluates the workforce once for every admin screen, so that figures and lists always agree. */
export function TrainingFiguresProvider({ children }: { children: ReactNode }) {
  const now = useNow();
  const workforce = useWorkforce();
  const planResult = useTrainingPlan(now);
  const { saved, saveFigures } = useSavedFigures();
  const { data: members, isLive } = workforce;
  const plan = planResult.data;

  const calculateStatus = useMemo(() => plan && createStatusCalculator(plan), [plan]);
  const statuses = useMemo(
    () => plan && members && calculateStatus && { plan, workers: members.map(calculateStatus) },
    [plan, members, calculateStatus],
  );
  const figures = useMemo(() => statuses && calculateFigures(statuses.workers), [statuses]);

  useEffect(() => {
    if (figures && isLive) saveFigures(figures);
  }, [figures, isLive, now, saveFigures]);

  const inputs = combineResults({ workforce, planResult });
  const value = {
    statuses: withData(inputs, statuses),
    figures: withData(inputs, figures ?? saved?.figures),
    isLive: isLive && figures !== undefined,
  };
  return <TrainingFiguresContext value={value}>{children}</TrainingFiguresContext>;
}

export function useTrainingFigures(): TrainingFigures {
  const value = useContext(TrainingFiguresContext);
  if (!value) throw new Error('useTrainingFigures was called outside a TrainingFiguresProvider');
  return value;
}
