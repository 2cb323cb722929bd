import type {ReactElement} from 'react';
import {LabeledButton, type ButtonProps} from './LabeledButton';

export function CompactButton(props: ButtonProps): ReactElement {
    return <LabeledButton {...props} size="compact" />;
}
