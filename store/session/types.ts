import type { StoreApi } from 'zustand/vanilla';

import type { Session, SessionRecord, TrackPoint } from '@/domain/guidance/types';
import type { FollowableRoute } from '@/domain/walks/types';
import type { PositionStore } from '@/store/positionStore';
import type { SettingsStore } from '@/store/settingsStore';
import type { ToastStore } from '@/store/toastStore';

import type { ActiveWalk } from './activeWalk';
import type { SessionBackup } from './sessionRecords';

export interface TrackPointEvent {
  sessionId: string;
  point: TrackPoint;
  /** null for the first point of a walk, and the first after a pause. */
  previousPoint: TrackPoint | null;
}

export interface SessionStoreState {
  activeWalk: ActiveWalk | null;
  /** True while the operating system refuses to start location updates although they are permitted. */
  hasTrackingFailed: boolean;
  /** Newest first. A walk is listed only after its local save. */
  endedSessions: SessionRecord[];
  /** Restores the walk in progress. Call it after the settings and the location permission have loaded. */
  loadSessions(): Promise<void>;
  /** Rejects when sessionId is neither ended nor in progress. */
  loadSession(sessionId: string): Promise<Session>;
  /** Returns the unsubscribe function. */
  addTrackPointListener(listener: (event: TrackPointEvent) => void): () => void;
  /** Ends and saves the walk in progress first, if there is one. */
  startWalk(route: FollowableRoute): Promise<void>;
  pauseWalk(): void;
  resumeWalk(): void;
  /** Continues the walk in the opposite direction, from the walker's position. */
  reverseWalk(): Promise<void>;
  /** Resolves to the id of the ended session; null when no walk was in progress. */
  endWalk(): Promise<string | null>;
  exportBackup(): Promise<SessionBackup>;
  mergeBackup(backup: SessionBackup): Promise<void>;
}

export type SessionStore = StoreApi<SessionStoreState>;

export interface SessionDependencies {
  settings: SettingsStore;
  position: PositionStore;
  toast: ToastStore;
}
