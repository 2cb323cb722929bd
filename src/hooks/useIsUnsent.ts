import type {OutboxEntry} from '../entities/OutboxEntry';
import {selectUnsentEntries} from '../store/selectors';
import {useAppSelector} from './useAppSelector';

/** True while the sending of an outbox entry that satisfies `predicate` is delayed. */
export function useIsUnsent(predicate: (entry: OutboxEntry) => boolean): boolean {
    return useAppSelector(state => selectUnsentEntries(state).some(predicate));
}
