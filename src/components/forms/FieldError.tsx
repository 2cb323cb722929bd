import type {ReactElement} from 'react';
import {IconLabel} from '../IconLabel';

interface FieldErrorProps {
    message: string;
}

export function FieldError({message}: FieldErrorProps): ReactElement {
    return <IconLabel role="alert" icon="circle-alert" variant="label" color="error" text={message} />;
}
