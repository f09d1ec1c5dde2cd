import type { ResultPromise } from 'execa';

export type Shutdown = ReturnType<typeof createShutdown>;

/** Stops everything added to it, in reverse order, on a signal or when an added process exits. */
export function createShutdown() {
  const stopFunctions: (() => Promise<unknown>)[] = [];
  let isStopping = false;

  async function stopResources() {
    isStopping = true;
    for (const stop of stopFunctions.reverse()) await stop();
  }

  async function stopAll(exitCode: number) {
    if (isStopping) return;
    console.log('\nStopping…');
    await stopResources();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

  return {
    stopResources,
    add(resource: { stop(): Promise<unknown> }) {
      stopFunctions.push(resource.stop);
    },
    addProcess(subprocess: ResultPromise) {
      const exited = subprocess.catch(() => undefined);
      void exited.then(() => stopAll(1));
      stopFunctions.push(() => {
        subprocess.kill();
        return exited;
      });
    },
  };
}
