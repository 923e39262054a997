export type HapticKind = 'selection' | 'success' | 'warning';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
