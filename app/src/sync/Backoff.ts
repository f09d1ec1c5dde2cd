const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    clearTimeout(this.timer);
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(this.retry, delayMs);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
