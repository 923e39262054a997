import type { Connectivity } from '@/services/connectivity';
import type { HapticKind, Haptics } from '@/services/haptics';
import type { LinkOpener } from '@/services/linkOpener';

export class FakeConnectivity implements Connectivity {
  isConnected = true;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playHaptic(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount++;
  }
}
