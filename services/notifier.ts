export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows a time-sensitive local notification with sound, in place of the previous one. */
  sendAlert(alert: { title: string; body: string }): Promise<void>;
  dismissAlerts(): Promise<void>;
}
