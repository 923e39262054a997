import * as Notifications from 'expo-notifications';

import type { Notifier } from '@/services/notifier';

export const expoNotifier: Notifier = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,

  async sendAlert({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: null,
    });
  },

  dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
};
