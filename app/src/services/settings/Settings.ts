/** Deployment values that features read. */
export interface Settings {
  /** Origin of the public pages and of every https link, without a trailing slash. */
  publicOrigin: string;
  /** URL scheme that opens the app, without `://`. */
  appScheme: string;
}
