import type {OrderItem, OutboxRequest} from '../definitions/api';
import type {RequestErrorCode} from './RequestError';

export type Operation = OutboxRequest['op'];

export type Dish = Pick<OrderItem, 'menuItemId' | 'name' | 'dishNumber' | 'unitPriceCents'>;

type Delivery =
    | {status: 'queued'; attemptCount: number}
    /** Stays applied until Today reaches `revision`, so that the change does not flicker. */
    | {status: 'accepted'; revision: number}
    /** Stays visible until the user dismisses it. */
    | {status: 'rejected'; errorCode: RequestErrorCode};

export interface OutboxEntry {
    clientId: string;
    /** The account that made the operation. No other account sends or sees it. */
    userId: string;
    op: Operation;
    /** For an item operation: what the screens show until the server has it. */
    dish?: Dish;
    delivery: Delivery;
}

export type EntryWithStatus<Status extends Delivery['status']> = OutboxEntry & {delivery: {status: Status}};

/** Compares the entries' operations and ignores their delivery. */
export function haveSameOperations(first: OutboxEntry[], second: OutboxEntry[]): boolean {
    return first.length === second.length && first.every(({op}, index) => op === second[index]?.op);
}

export function filterByStatus<Status extends Delivery['status']>(
    entries: OutboxEntry[],
    status: Status,
): EntryWithStatus<Status>[] {
    return entries.filter((entry): entry is EntryWithStatus<Status> => entry.delivery.status === status);
}
