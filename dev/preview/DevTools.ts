/** What the dev panel and the end-to-end tests can do to the running app. */
export interface DevTools {
  signInAs(userId: string): Promise<void>;
  signOut(): Promise<void>;
  getSwitches(): { isOffline: boolean; isOnMobileData: boolean; fontScale: number };
  setOffline(isOffline: boolean): void;
  setMobileData(isOnMobileData: boolean): void;
  /** Browser only: simulates the phone's text size setting, where 1 is the default size. */
  setFontScale(fontScale: number): void;
}

declare global {
  var devTools: DevTools | undefined;
}
