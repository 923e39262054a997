export interface Connectivity {
  /** Asks the operating system; sends no request. */
  isOnline(): Promise<boolean>;
}
