import type { AppLifecycle } from '@/services/appLifecycle';
import { createListenerSet } from '@/services/listenerSet';

export class FakeLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;

  private isForeground = true;
  private readonly listeners = createListenerSet<boolean>();

  readonly addForegroundListener = this.listeners.addListener;

  isInForeground(): boolean {
    return this.isForeground;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.listeners.emitEvent(isForeground);
  }
}
