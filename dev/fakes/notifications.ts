import type { LocalNotification, NotificationService } from '@/services/notifications';

export class FakeNotifications implements NotificationService {
  isAllowed = false;
  /** The user's answer at the system's prompt. */
  promptAnswer = true;
  /** Every notification that was shown, including the dismissed ones. */
  readonly history: LocalNotification[] = [];
  /** The delayed notifications, which this fake never shows. */
  readonly scheduledById = new Map<string, LocalNotification>();
  private readonly visibleById = new Map<string, LocalNotification>();
  private readonly tapListeners = new Set<(loadId: string) => void>();

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestPermission(): Promise<boolean> {
    this.isAllowed ||= this.promptAnswer;
    return this.isAllowed;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (!this.isAllowed) return;
    if (notification.delaySeconds) {
      this.scheduledById.set(notification.id, notification);
      return;
    }
    this.history.push(notification);
    this.visibleById.set(notification.id, notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.scheduledById.delete(id);
    this.visibleById.delete(id);
  }

  addTapListener(listener: (loadId: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(title: string): void {
    const loadId = this.history.findLast((notification) => notification.title === title)?.loadId;
    if (!loadId) return;
    for (const listener of this.tapListeners) listener(loadId);
  }

  listVisibleTitles(): string[] {
    return [...this.visibleById.values()].map(({ title }) => title);
  }
}
