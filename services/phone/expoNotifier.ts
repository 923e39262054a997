import * as Notifications from 'expo-notifications';

import type { Notifier } from '@/services/notifier';

/** iOS replaces a delivered notification that has the same identifier, and alerts again. */
const ALERT_IDENTIFIER = 'walk-alert';

export const expoNotifier: Notifier = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,

  async sendAlert({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: ALERT_IDENTIFIER,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: null,
    });
  },

  dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
};
