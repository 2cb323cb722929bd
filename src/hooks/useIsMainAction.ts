import {useContext, useLayoutEffect} from 'react';

import {ScreenContext} from './useScreenContext';
import {useSecondColumn} from './useSecondColumn';

/** Two columns share one main action: false for a primary button in the first while the second has one too. */
export function useIsMainAction(): boolean {
    const secondColumn = useSecondColumn();
    useLayoutEffect(() => secondColumn?.registerPrimaryButton(), [secondColumn]);
    return !useContext(ScreenContext)?.detailColumn?.hasPrimaryButton;
}
