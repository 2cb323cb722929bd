import type {
    LocalNotification,
    NotificationCategory,
    NotificationChannel,
    NotificationEventHandler,
    NotificationPermission,
    Notifications,
    StatusNotification,
} from '../../src/platform/Notifications';

export class FakeNotifications implements Notifications {
    permission: NotificationPermission = 'granted';
    /** The user's answer to the permission prompt. */
    promptResult: NotificationPermission = 'granted';
    permissionRequestCount = 0;
    openSettingsCount = 0;
    channels: NotificationChannel[] = [];
    categories: NotificationCategory[] = [];
    readonly displayed = new Map<string, LocalNotification | StatusNotification>();
    readonly scheduled = new Map<string, {notification: LocalNotification; timestamp: number}>();
    private eventHandler: NotificationEventHandler | null = null;

    async getPermission(): Promise<NotificationPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<NotificationPermission> {
        this.permissionRequestCount += 1;
        if (this.permission === 'undetermined') {
            this.permission = this.promptResult;
        }
        return this.permission;
    }

    openSettings = async (): Promise<void> => {
        this.openSettingsCount += 1;
    };

    async setChannels(channels: NotificationChannel[]): Promise<void> {
        this.channels = channels;
    }

    async setCategories(categories: NotificationCategory[]): Promise<void> {
        this.categories = categories;
    }

    async displayNotification(notification: LocalNotification): Promise<void> {
        this.displayed.set(notification.id, notification);
    }

    async scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void> {
        this.scheduled.set(notification.id, {notification, timestamp});
        this.deliverScheduled(Date.now());
    }

    async displayStatus(status: StatusNotification): Promise<void> {
        this.displayed.set(status.id, status);
    }

    async cancelNotification(id: string): Promise<void> {
        this.displayed.delete(id);
        this.scheduled.delete(id);
    }

    async getScheduledIds(): Promise<string[]> {
        return [...this.scheduled.keys()];
    }

    async getDisplayedIds(): Promise<string[]> {
        return [...this.displayed.keys()];
    }

    async setEventHandler(handler: NotificationEventHandler): Promise<void> {
        this.eventHandler = handler;
    }

    /** Displays every scheduled notification that is due at `currentTimestamp`. */
    deliverScheduled(currentTimestamp: number): void {
        for (const [id, {notification, timestamp}] of this.scheduled) {
            if (timestamp <= currentTimestamp) {
                this.scheduled.delete(id);
                this.displayed.set(id, notification);
            }
        }
    }

    /** Presses the body of a displayed notification, or its button `actionId`. */
    async pressNotification(notificationId: string, actionId: string | null = null): Promise<void> {
        const notification = this.displayed.get(notificationId);
        if (!notification) {
            throw new Error(`Notification ${notificationId} is not displayed`);
        }
        await this.eventHandler?.({notificationId, actionId, data: notification.data ?? {}});
    }
}
