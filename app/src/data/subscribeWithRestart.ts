import type { Database, DatabaseQuery, QuerySnapshot } from '../services/database/Database';

const LISTENER_RESTART_DELAY_MS = 30_000;

/** Starts the listener again after each failure, which Firestore never does. Returns the function that stops it. */
export function subscribeWithRestart(
  database: Database,
  query: DatabaseQuery,
  onSnapshot: (snapshot: QuerySnapshot) => void,
  onError: () => void,
): () => void {
  let unsubscribe: () => void;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startListener(): void {
    unsubscribe = database.subscribeToQuery(query, onSnapshot, () => {
      onError();
      restartTimer = setTimeout(startListener, LISTENER_RESTART_DELAY_MS);
    });
  }

  startListener();
  return () => {
    clearTimeout(restartTimer);
    unsubscribe();
  };
}
