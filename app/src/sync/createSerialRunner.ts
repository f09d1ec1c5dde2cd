/**
 * Returns a function that runs `task` with at most one run at a time. A call during a run causes one
 * more run, and resolves when that has finished.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested() {
    // Defers the first run until `activeRun` is assigned.
    await Promise.resolve();
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return () => {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  };
}
