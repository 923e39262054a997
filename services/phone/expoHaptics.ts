import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/haptics';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  // Error is the longest of the system's patterns, and so the hardest to miss.
  warning: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
};
