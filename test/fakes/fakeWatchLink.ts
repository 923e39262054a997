import type { WatchLink, WatchState, WatchStatus } from '@/services/watchLink';

/** Records the messages sent, and models the watch that receives them. */
export class FakeWatchLink implements WatchLink {
  status: WatchStatus = 'installed';
  launchCount = 0;
  readonly sentStates: WatchState[] = [];
  /** The last state that reached the watch. */
  displayedState: WatchState | null = null;
  readonly playedOffRouteEventIds = new Set<string>();
  readonly playedWeakSignalEventIds = new Set<string>();

  private isWatchReachable = true;

  /** The off-route haptics that the watch has played. */
  get hapticCount(): number {
    return this.playedOffRouteEventIds.size;
  }

  get isReachable(): boolean {
    return this.isWatchReachable && this.status === 'installed';
  }

  async getStatus(): Promise<WatchStatus> {
    return this.status;
  }

  async launchWatchApp(): Promise<void> {
    this.launchCount++;
  }

  async sendState(state: WatchState): Promise<'acknowledged' | 'queued'> {
    this.sentStates.push(state);
    this.deliverLatestState();

    return this.isReachable ? 'acknowledged' : 'queued';
  }

  setReachable(isReachable: boolean): void {
    this.isWatchReachable = isReachable;
    this.deliverLatestState();
  }

  private deliverLatestState(): void {
    const state = this.sentStates.at(-1);
    if (!state || !this.isReachable) return;

    this.displayedState = state;
    if (state.offRouteEventId) this.playedOffRouteEventIds.add(state.offRouteEventId);
    if (state.weakSignalEventId) this.playedWeakSignalEventIds.add(state.weakSignalEventId);
  }
}
