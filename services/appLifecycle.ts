export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns the unsubscribe function. */
  addForegroundListener(onChange: (isInForeground: boolean) => void): () => void;
  hideSplashScreen(): void;
}
