import {createContext, useContext} from 'react';

import type {TabName} from '../definitions/Route';

interface SecondColumn {
    /** The tab whose root screen fills the first column. */
    tabName: TabName;
    /** Marks the column as having a primary button, until the returned function is called. */
    registerPrimaryButton: () => () => void;
}

export const SecondColumnContext = createContext<SecondColumn | undefined>(undefined);

/** Defined for the screen that is displayed beside a tab's root screen. */
export function useSecondColumn(): SecondColumn | undefined {
    return useContext(SecondColumnContext);
}
