import type {ReactNode} from 'react';
import {AppText} from '../AppText';

interface SecondaryContentProps {
    children: ReactNode;
}

/** Sets a string as secondary text and renders an element as it is. */
export function SecondaryContent({children}: SecondaryContentProps): ReactNode {
    if (typeof children !== 'string') {
        return children;
    }
    return children === '' ? null : (
        <AppText variant="secondary" color="textSecondary">
            {children}
        </AppText>
    );
}
