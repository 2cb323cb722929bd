import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {createTextSchema} from '../../../components/forms/fieldSchemas';
import {type Bill, isTotalUnusual} from '../../../entities/bill';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {limits} from '../../../services/api/generated/limits';
import type {SettleDraft, SettleForm} from './settleForm';
import type {SettlementPreview} from './useSettlementPreview';

const noteSchema = createTextSchema(limits.noteLength).nullable();

interface SettleButtonProps {
    orderId: string;
    form: SettleForm;
    preview: SettlementPreview;
    /** Undefined while the form is invalid. */
    draft: SettleDraft | undefined;
    disabled: boolean;
}

/** Sends the terms of the preview on screen, and never the form's own, which may be newer. */
export function SettleButton({orderId, form, preview, draft, disabled}: SettleButtonProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const [settleOrder, isSettling] = useApiMutation(api.endpoints.settleOrder);
    const {settlement, input} = preview;

    async function confirmTotal(bill: Bill): Promise<boolean> {
        if (!isTotalUnusual(bill)) {
            return true;
        }
        return navigator.confirm({
            title: t('unusualTotal.title', {amount: formatAmount(bill.totalCents)}),
            message: t('unusualTotal.message', {amount: formatAmount(bill.itemsCents)}),
            confirmLabel: t('unusualTotal.confirm'),
            cancelLabel: t('unusualTotal.cancel'),
        });
    }

    async function submitSettlement(): Promise<void> {
        const note = noteSchema.safeParse(draft?.diffNote ?? null);
        if (!note.success) {
            form.setError('diffNote', {message: note.error.issues[0]?.message}, {shouldFocus: true});
        } else if (draft && input && (await confirmTotal(draft.bill))) {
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
