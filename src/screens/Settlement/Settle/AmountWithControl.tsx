import type {ReactElement, ReactNode} from 'react';

import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';

const AMOUNT_WIDTH = 112;
const MIN_CONTROL_WIDTH = 176;

interface AmountWithControlProps {
    amount: ReactNode;
    children: ReactNode;
}

/** An amount beside the control that allocates it. The control wraps below it in a narrow card. */
export function AmountWithControl({amount, children}: AmountWithControlProps): ReactElement {
    return (
        <Row wrap>
            <Stack minWidth={AMOUNT_WIDTH}>{amount}</Stack>
            <Stack grow minWidth={MIN_CONTROL_WIDTH}>
                {children}
            </Stack>
        </Row>
    );
}
