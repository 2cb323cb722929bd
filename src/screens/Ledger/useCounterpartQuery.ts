import type {Balances, MemberProfile} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {listCounterparts} from '../../entities/ledger';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {type UserNames, useUserNames} from '../../hooks/useUserNames';
import {api} from '../../services/api/api';
import {useLedgerQuery} from './useLedgerQuery';

export interface CounterpartData {
    profile: MemberProfile;
    /** Read the balance from here: unlike that of `profile`, it is consistent with the requests. */
    ledger: Balances;
    names: UserNames;
}

/** A member's profile with the user's live balances. */
export function useCounterpartQuery(userId: string): QueryState<CounterpartData> {
    const {currentData: ledger, error: ledgerError, refetch} = useLedgerQuery();
    const {currentData: profile, error} = api.endpoints.getMemberProfile.useQuery({
        groupId: useCurrentGroup().id,
        userId,
    });
    const names = useUserNames(ledger && profile ? [...listCounterparts(ledger), profile] : []);
    return {currentData: ledger && profile && {profile, ledger, names}, error: error ?? ledgerError, refetch};
}
