export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** An Android channel. The system fixes everything but `name` when the channel is first created. */
export interface NotificationChannel {
    id: string;
    name: string;
    /** `private` hides the content on a secured lock screen. */
    visibility: 'public' | 'private';
    isSilent?: boolean;
}

export interface NotificationAction {
    id: string;
    title: string;
    opensApp?: boolean;
    requiresUnlock?: boolean;
}

/** At most three action buttons. A remote notification selects a category with `aps.category`. */
export interface NotificationCategory {
    id: string;
    actions: NotificationAction[];
}

export interface LocalNotification {
    /** A notification with the same id is replaced. */
    id: string;
    title: string;
    body: string;
    channelId: string;
    category?: NotificationCategory;
    data?: Record<string, string>;
}

/** The silent, ongoing lock-screen status. Timestamps are in milliseconds since the epoch. */
export interface StatusNotification extends LocalNotification {
    /** Android shows a countdown to this timestamp. */
    countdownTimestamp?: number;
    /** Android removes the status at this timestamp. On iOS the app has to cancel it. */
    expiryTimestamp: number;
}

export interface NotificationEvent {
    notificationId: string;
    /** Null for a press on the notification's body. */
    actionId: string | null;
    data: Record<string, string>;
}

export type NotificationEventHandler = (event: NotificationEvent) => Promise<void>;

export interface Notifications {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Absent in the browser, where a page cannot open the settings. */
    openSettings?: () => Promise<void>;
    /** Creates or renames channels. Call before displaying, and again after a language change. */
    setChannels(channels: NotificationChannel[]): Promise<void>;
    /** Replaces all categories. Call before displaying, and again after a language change. */
    setCategories(categories: NotificationCategory[]): Promise<void>;
    displayNotification(notification: LocalNotification): Promise<void>;
    /** Displays at once if `timestamp` (milliseconds since the epoch) is not in the future. */
    scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void>;
    displayStatus(status: StatusNotification): Promise<void>;
    /** Removes a displayed or scheduled notification, or a status. */
    cancelNotification(id: string): Promise<void>;
    getScheduledIds(): Promise<string[]>;
    getDisplayedIds(): Promise<string[]>;
    /**
     * Passes each press to `handler` once: in the foreground, in the background, and the press that launched the app.
     * Call once, while the entry point loads. `handler` may run before, or without, any screen.
     */
    setEventHandler(handler: NotificationEventHandler): Promise<void>;
}
