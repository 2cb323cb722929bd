import type {ReactElement} from 'react';

import type {ScreenParams} from '../../../definitions/screenParams';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {MyShareView} from './MyShareView';

export function MyShareScreen({orderId}: ScreenParams['MyShare']): ReactElement {
    return <MyShareView orderId={orderId} query={useOrderQuery(orderId)} />;
}
