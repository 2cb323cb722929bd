import {selectUnsentEntries} from '../store/selectors';
import {useAppSelector} from './useAppSelector';

/** The ids of the items whose addition or change is delayed in the outbox. */
export function useUnsentItemIds(): string[] {
    return useAppSelector(selectUnsentEntries).map(({op, clientId}) => ('itemId' in op ? op.itemId : clientId));
}
