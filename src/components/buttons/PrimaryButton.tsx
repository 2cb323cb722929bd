import type {ReactElement} from 'react';
import {LabeledButton, type ButtonProps} from './LabeledButton';

/** The one next action of a screen. */
export function PrimaryButton({tone = 'accent', variant = 'solid', ...props}: ButtonProps): ReactElement {
    return <LabeledButton {...props} tone={tone} variant={variant} size="regular" />;
}
