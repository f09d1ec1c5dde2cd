const MINUTES_PER_STEP = 0.5;
const MINUTES_PER_QUESTION = 0.4;

/** Estimates whole minutes at the pace of listening to each step and question. */
export function estimateDurationMinutes(counts: { stepCount: number; questionCount: number }): number {
  return Math.max(
    1,
    Math.ceil(counts.stepCount * MINUTES_PER_STEP + counts.questionCount * MINUTES_PER_QUESTION),
  );
}
