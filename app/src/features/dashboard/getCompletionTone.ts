import type { Tone } from '../../theme/colors';

const GOOD_COMPLETION_PCT = 80;

export function getCompletionTone(completionPct: number): Tone {
  return completionPct >= GOOD_COMPLETION_PCT ? 'success' : 'warning';
}
