import type {ReactElement} from 'react';
import {LabeledButton, type ButtonProps} from './LabeledButton';

export function SecondaryButton(props: ButtonProps): ReactElement {
    return <LabeledButton {...props} size="regular" />;
}
