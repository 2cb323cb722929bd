import type {ComponentProps, ReactElement} from 'react';

import {useMinutesLeft} from '../hooks/useDeadline';
import {CountdownPill} from './CountdownPill';

interface CountdownProps extends Omit<ComponentProps<typeof CountdownPill>, 'minutesLeft'> {
    deadline: string;
}

/** A `CountdownPill` that updates itself, so that a passing minute does not render its parent. */
export function Countdown({deadline, ...pillProps}: CountdownProps): ReactElement {
    return <CountdownPill {...pillProps} minutesLeft={useMinutesLeft(deadline)} />;
}
