import type {ReactElement} from 'react';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {IconLabel} from '../IconLabel';

interface FieldErrorProps {
    message: string;
}

export function FieldError({message}: FieldErrorProps): ReactElement {
    useAnnouncement(message);
    return <IconLabel role="alert" icon="circle-alert" variant="label" color="error" text={message} />;
}
