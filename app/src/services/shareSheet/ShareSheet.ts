/** Both methods resolve when the sheet closes, whether or not anything was shared. */
export interface ShareSheet {
  /** `path` is a `Files` path; its last segment is the file name that the recipient sees. */
  shareFile(path: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
