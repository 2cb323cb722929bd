import type {
    LocalNotification,
    NotificationEventHandler,
    NotificationPermission,
    Notifications,
} from '../../src/platform/Notifications';

/** Safari on iOS has no Notification API in a tab. */
function isSupported(): boolean {
    return typeof Notification !== 'undefined';
}

/** Notifications of an open tab. A browser has no channels, no action buttons and no lock screen. */
export class BrowserNotifications implements Notifications {
    private readonly displayed = new Map<string, Notification>();
    private readonly displayTimers = new Map<string, number>();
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

    async displayNotification(content: LocalNotification): Promise<void> {
        this.clearTimer(content.id);
        if ((await this.getPermission()) !== 'granted') {
            return;
        }
        try {
            const notification = new Notification(content.title, {body: content.body, tag: content.id});
            notification.onclick = () => this.handleClick(content);
            this.displayed.set(content.id, notification);
        } catch (error) {
            // Chrome on Android grants the permission but throws a TypeError outside a service worker.
            if (!(error instanceof TypeError)) {
                throw error;
            }
        }
    }

    async scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void> {
        this.clearTimer(notification.id);
        const timer = window.setTimeout(() => this.displayNotification(notification), timestamp - Date.now());
        this.displayTimers.set(notification.id, timer);
    }

    async displayStatus(): Promise<void> {}

    async cancelNotification(id: string): Promise<void> {
        this.clearTimer(id);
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

    private clearTimer(id: string): void {
        window.clearTimeout(this.displayTimers.get(id));
        this.displayTimers.delete(id);
    }

    private async handleClick({id, data = {}}: LocalNotification): Promise<void> {
        window.focus();
        await this.cancelNotification(id);
        await this.eventHandler?.({notificationId: id, actionId: null, data});
    }
}
