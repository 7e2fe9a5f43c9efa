export interface Browser {
  /** Opens a web page over the app. */
  openUrl(url: string): Promise<unknown>;
}
