/** Limits `progress` to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}

export function getProgressProps(accessibilityLabel: string, progress: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  } as const;
}
