import type {ReactElement} from 'react';

import type {ColorName} from '../../styles/colors';
import {Amount} from '../Amount';
import {AppText} from '../AppText';
import {Stack, type StackProps} from '../layout/Stack';

interface LabeledAmountProps extends Pick<StackProps, 'align'> {
    label: string;
    cents: number;
    color?: ColorName;
    signed?: boolean;
    /** The main figure of a screen. */
    large?: boolean;
}

export function LabeledAmount({label, cents, color, signed, large, align}: LabeledAmountProps): ReactElement {
    return (
        <Stack accessible gap="none" align={align}>
            <AppText variant={large ? 'label' : 'caption'} color={color ?? 'textSecondary'}>
                {label}
            </AppText>
            <Amount cents={cents} signed={signed} color={color} variant={large ? 'amountHero' : 'amount'} />
        </Stack>
    );
}
