import type {ReactElement} from 'react';
import {LabeledButton, type ButtonProps} from './LabeledButton';

export function TextButton({tone = 'accent', variant = 'plain', ...props}: ButtonProps): ReactElement {
    return <LabeledButton {...props} tone={tone} variant={variant} size="text" />;
}
