import type {ReactElement} from 'react';
import {useIsMainAction} from '../../hooks/useIsMainAction';
import {LabeledButton, type ButtonProps} from './LabeledButton';

/** The one next action of a screen. */
export function PrimaryButton({tone = 'accent', ...props}: Omit<ButtonProps, 'variant'>): ReactElement {
    const variant = useIsMainAction() ? 'solid' : 'soft';
    return <LabeledButton {...props} tone={tone} variant={variant} size="regular" />;
}
