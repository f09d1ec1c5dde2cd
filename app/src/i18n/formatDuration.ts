/** Returns minutes and seconds, such as "1:05". */
export function formatDuration(durationSeconds: number): string {
  const secondCount = Math.round(durationSeconds);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
