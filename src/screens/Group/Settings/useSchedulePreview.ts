import {shallowEqual} from 'react-redux';
import {useDebounce} from 'use-debounce';

import type {SchedulePreview} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import type {GroupDraft} from '../../../entities/groupDraft';
import {api} from '../../../services/api/api';

const DEBOUNCE_MS = 250;

/** The next scheduled lunch as it would be with `changes`. The previous preview is kept while the next one loads. */
export function useSchedulePreview(groupId: string, changes: GroupDraft): QueryState<SchedulePreview> {
    // A partly typed domain would be refused, and has no effect on the schedule.
    const scheduleChanges = {...changes, domain: undefined, domainDiscovery: undefined};
    const [groupUpdate] = useDebounce(scheduleChanges, DEBOUNCE_MS, {equalityFn: shallowEqual});
    const {data, error, refetch} = api.endpoints.previewSchedule.useQuery(
        {groupId, groupUpdate},
        {refetchOnMountOrArgChange: true},
    );
    return {currentData: data, error, refetch};
}
