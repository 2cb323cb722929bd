import type {
    LocalNotification,
    NotificationEventHandler,
    NotificationPermission,
    Notifications,
    StatusNotification,
} from '../../src/platform/Notifications';

/** Safari on iOS has no Notification API in a tab. */
function isSupported(): boolean {
    return typeof Notification !== 'undefined';
}

/** Notifications of an open tab. They have no channels and no action buttons. */
export class BrowserNotifications implements Notifications {
    private readonly displayed = new Map<string, Notification>();
    private readonly displayTimers = new Map<string, number>();
    private readonly expiryTimers = new Map<string, number>();
    private eventHandler: NotificationEventHandler | null = null;

    async getPermission(): Promise<NotificationPermission> {
        if (!isSupported()) {
            return 'denied';
        }
        return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    }

    async requestPermission(): Promise<NotificationPermission> {
        if (isSupported()) {
            await Notification.requestPermission();
        }
        return this.getPermission();
    }

    async setChannels(): Promise<void> {}

    async setCategories(): Promise<void> {}

    async displayNotification(notification: LocalNotification): Promise<void> {
        await this.createNotification(notification, {silent: false});
    }

    async scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void> {
        this.clearTimers(notification.id);
        const timer = window.setTimeout(() => this.displayNotification(notification), timestamp - Date.now());
        this.displayTimers.set(notification.id, timer);
    }

    async displayStatus(status: StatusNotification): Promise<void> {
        await this.createNotification(status, {silent: true});
        const timer = window.setTimeout(() => this.cancelNotification(status.id), status.expiryTimestamp - Date.now());
        this.expiryTimers.set(status.id, timer);
    }

    async cancelNotification(id: string): Promise<void> {
        this.clearTimers(id);
        this.displayed.get(id)?.close();
        this.displayed.delete(id);
    }

    async getScheduledIds(): Promise<string[]> {
        return [...this.displayTimers.keys()];
    }

    async getDisplayedIds(): Promise<string[]> {
        return [...this.displayed.keys()];
    }

    async setEventHandler(handler: NotificationEventHandler): Promise<void> {
        this.eventHandler = handler;
    }

    private clearTimers(id: string): void {
        for (const timers of [this.displayTimers, this.expiryTimers]) {
            window.clearTimeout(timers.get(id));
            timers.delete(id);
        }
    }

    private async createNotification(content: LocalNotification, options: NotificationOptions): Promise<void> {
        this.clearTimers(content.id);
        if ((await this.getPermission()) !== 'granted') {
            return;
        }
        try {
            const notification = new Notification(content.title, {...options, body: content.body, tag: content.id});
            notification.onclick = () => this.handleClick(content);
            this.displayed.set(content.id, notification);
        } catch (error) {
            // Chrome on Android grants the permission but throws a TypeError outside a service worker.
            if (!(error instanceof TypeError)) {
                throw error;
            }
        }
    }

    private async handleClick({id, data = {}}: LocalNotification): Promise<void> {
        window.focus();
        await this.cancelNotification(id);
        await this.eventHandler?.({notificationId: id, actionId: null, data});
    }
}
