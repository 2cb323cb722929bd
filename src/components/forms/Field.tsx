import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';
import {SecondaryContent} from '../layout/SecondaryContent';
import {Stack} from '../layout/Stack';
import {FieldError} from './FieldError';

export interface FieldProps {
    label: string;
    /** Keeps the label for assistive technology only. */
    hideLabel?: boolean;
    hint?: string;
    error?: string;
    /** Shows only the error border. The row around a narrow field then shows the message. */
    hideErrorMessage?: boolean;
    /** 44 points high, with a caption as its label. */
    compact?: boolean;
}

interface FieldLayoutProps extends FieldProps {
    counter?: ReactNode;
    children: ReactNode;
}

/** The label above an input, and the error or hint below it. */
export function Field({
    label,
    hideLabel,
    hint,
    error,
    hideErrorMessage,
    compact,
    counter,
    children,
}: FieldLayoutProps): ReactElement {
    return (
        <Stack gap={compact ? 'xs' : 'sm'}>
            {!hideLabel && (
                <Row justify="space-between">
                    <AppText variant={compact ? 'caption' : 'label'} color={compact ? 'textSecondary' : 'textPrimary'}>
                        {label}
                    </AppText>
                    {counter}
                </Row>
            )}
            {children}
            {error && !hideErrorMessage ? <FieldError message={error} /> : <SecondaryContent>{hint}</SecondaryContent>}
        </Stack>
    );
}
