import {useEffect} from 'react';

import {useScreenContext} from './useScreenContext';

/** While `isDirty`, asks before the user leaves the screen. `navigator.close()`, as after a save, does not ask. */
export function useDiscardConfirmation(isDirty: boolean): void {
    const {registerUnsavedChanges} = useScreenContext();
    useEffect(() => (isDirty ? registerUnsavedChanges() : undefined), [isDirty, registerUnsavedChanges]);
}
