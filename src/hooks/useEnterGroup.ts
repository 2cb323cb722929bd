import {useCallback} from 'react';

import {selectGroup} from '../store/settingsSlice';
import {useAppDispatch} from './useAppDispatch';
import {useNavigator} from './useNavigator';

/** Returns a function that closes everything above the tabs and shows the Today of `groupId`. */
export function useEnterGroup(): (groupId: string) => void {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    return useCallback(
        groupId => {
            dispatch(selectGroup(groupId));
            navigator.selectTab('Today');
        },
        [dispatch, navigator],
    );
}
