import type {Group} from '../definitions/api';
import type {QueryState} from '../definitions/QueryState';
import {api} from '../services/api/api';
import {useCurrentGroup} from './useCurrentGroup';

/** The current group's settings. They are fetched on each mount, because a cached invite link may have been replaced. */
export function useGroupQuery(): QueryState<Group> {
    const {id: groupId} = useCurrentGroup();
    return api.endpoints.getGroup.useQuery({groupId}, {refetchOnMountOrArgChange: true});
}
