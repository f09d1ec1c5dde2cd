export interface Auth {
  /**
   * Calls `listener` once the stored session has been read, which needs no network, and again on
   * every change of user. Returns the function that unsubscribes.
   */
  subscribe(listener: (userId: string | null) => void): () => void;
  /** Returns null when signed out, and before the stored session has been read. */
  getUserId(): string | null;
  /** Rejects with an `ApiError`. */
  signInWithCustomToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}
