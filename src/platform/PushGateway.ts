import type {ReminderInput} from '../definitions/api';

/** The notification kinds that one member can trigger for another. */
export type PushKind = ReminderInput['kind'];

/** Identifies the subject of a notification. The server writes its text. */
export interface PushPayload {
    groupId: string;
    orderId?: string;
}

export interface PushGateway {
    register(token: string): Promise<void>;
    unregister(): Promise<void>;
    send(userId: string, kind: PushKind, payload: PushPayload): Promise<void>;
}
