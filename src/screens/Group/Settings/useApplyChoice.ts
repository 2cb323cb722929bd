import type {GroupDraft} from '../../../entities/groupDraft';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useNavigator} from '../../../hooks/useNavigator';
import {updateGroupDraft} from '../../../store/groupDraftSlice';

/** Returns a function that writes a picker sheet's choice to the draft of Group Settings and closes the sheet. */
export function useApplyChoice(): (values: GroupDraft) => void {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    return values => {
        dispatch(updateGroupDraft(values));
        navigator.close();
    };
}
