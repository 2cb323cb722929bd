import type {GroupSummary} from '../definitions/api';
import {selectCurrentGroup} from '../store/selectors';
import {useRequiredSelector} from './useRequiredSelector';

/** The group that the tabs show. Its `status` is not `active` for a former member with open amounts. */
export function useCurrentGroup(): GroupSummary {
    return useRequiredSelector(selectCurrentGroup);
}
