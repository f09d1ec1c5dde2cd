import { z } from 'zod';
import { getScopeKey, type Scope, type WorkerStatus } from './workerStatus';

const countsSchema = z.object({ cleared: z.int(), toDo: z.int(), overdue: z.int() });

/** Worker counts by scope key. They hold no names, so they can be saved on the device. */
export const figuresSchema = z.record(z.string(), countsSchema);

export type Counts = z.infer<typeof countsSchema>;
export type Figures = z.infer<typeof figuresSchema>;

export function calculateFigures(workers: WorkerStatus[]): Figures {
  const figures: Figures = {};
  for (const worker of workers) {
    for (const [scopeKey, { clearance }] of worker.statusesByScopeKey) {
      const counts = (figures[scopeKey] ??= { cleared: 0, toDo: 0, overdue: 0 });
      counts[clearance] += 1;
    }
  }
  return figures;
}

export function getCounts(figures: Figures, scope: Scope): Counts {
  return figures[getScopeKey(scope)] ?? { cleared: 0, toDo: 0, overdue: 0 };
}

export function getWorkerCount(counts: Counts): number {
  return counts.cleared + counts.toDo + counts.overdue;
}

/** Rounded down, so that 100% means everyone. */
export function getCompletionPct(counts: Counts): number {
  const workerCount = getWorkerCount(counts);
  return workerCount === 0 ? 0 : Math.floor((counts.cleared * 100) / workerCount);
}
