import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {createTextSchema} from '../../../components/forms/fieldSchemas';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useFormatters} from '../../../hooks/useFormatters';
import {api} from '../../../services/api/api';
import {limits} from '../../../services/api/generated/limits';
import type {SettleForm} from './settleForm';
import type {SettlementPreview} from './useSettlementPreview';

const noteSchema = createTextSchema(limits.noteLength).nullable();

interface SettleButtonProps {
    orderId: string;
    form: SettleForm;
    preview: SettlementPreview;
    /** Null unless there is a difference to explain. */
    diffNote: string | null;
    disabled: boolean;
}

/** Sends the terms of the preview on screen, and never the form's own, which may be newer. */
export function SettleButton({orderId, form, preview, diffNote, disabled}: SettleButtonProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const [settleOrder, isSettling] = useApiMutation(api.endpoints.settleOrder);
    const {settlement, input} = preview;

    async function submitSettlement(): Promise<void> {
        const note = noteSchema.safeParse(diffNote);
        if (!note.success) {
            form.setError('diffNote', {message: note.error.issues[0]?.message}, {shouldFocus: true});
        } else if (input) {
            await settleOrder({orderId, settlementInput: {...input, diffNote: note.data}});
        }
    }

    return (
        <PrimaryButton
            title={t('settle.action')}
            amount={settlement && input && formatAmount(settlement.totalCents)}
            disabled={disabled}
            busy={isSettling || (!disabled && !input)}
            onPress={submitSettlement}
        />
    );
}
