import type { NotificationPermission, Notifier } from '@/services/notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while permission is undetermined. */
  promptResult: NotificationPermission = 'granted';
  readonly sentAlerts: { title: string; body: string }[] = [];
  visibleAlertCount = 0;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async sendAlert(alert: { title: string; body: string }): Promise<void> {
    if (this.permission !== 'granted') return;

    this.sentAlerts.push(alert);
    this.visibleAlertCount++;
  }

  async dismissAlerts(): Promise<void> {
    this.visibleAlertCount = 0;
  }
}
