/** Follows the real time until `setNow` or `advance` stops it at an instant. */
export function createTestClock() {
  let fixedTimeMs: number | undefined;
  const getNow = () => new Date(fixedTimeMs ?? Date.now());
  return {
    getNow,
    setNow(instant: Date | string) {
      fixedTimeMs = new Date(instant).getTime();
    },
    advance(durationMs: number) {
      fixedTimeMs = getNow().getTime() + durationMs;
    },
    reset() {
      fixedTimeMs = undefined;
    },
  };
}
