import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import type {Order} from '../../../definitions/api';
import {listUncheckedItems} from '../../../entities/orderArrival';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {FeesCard} from './FeesCard';
import {ReceiptTotalCard} from './ReceiptTotalCard';
import {SaveFeesButton} from './SaveFeesButton';
import {SettleButton} from './SettleButton';
import {getDefaultValues, parseDraft, type SettleDraft, settleSchema} from './settleForm';
import {SharesPreview} from './SharesPreview';
import {UncheckedItemsBanner} from './UncheckedItemsBanner';
import {type SettlementPreview, useSettlementPreview} from './useSettlementPreview';

type BlockReason = 'itemsUnchecked' | 'amountInvalid' | 'totalNegative' | 'previewFailed';

function findBlockReason(
    order: Order,
    draft: SettleDraft | undefined,
    preview: SettlementPreview,
): BlockReason | undefined {
    if (listUncheckedItems(order.items).length > 0) {
        return 'itemsUnchecked';
    }
    if (!draft) {
        return 'amountInvalid';
    }
    if (draft.bill.expectedTotalCents < 0) {
        return 'totalNegative';
    }
    return preview.error && !preview.input ? 'previewFailed' : undefined;
}

/** Saves the fees until the order is delivered, and settles it from then on. */
export function SettleEditor({order, error}: {order: Order; error?: unknown}): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const form = useForm({
        resolver: zodResolver(settleSchema),
        // The stored order may be outdated at first, so the fields follow it until they are edited.
        values: getDefaultValues(order, formatAmount),
        resetOptions: {keepDirtyValues: true, keepDirty: true, keepErrors: true},
        mode: 'onChange',
    });
    const draft = parseDraft(useWatch({control: form.control}), order.items, t('difference.missingItemsNote'));
    const preview = useSettlementPreview(order, draft?.terms);
    useDiscardConfirmation(form.formState.isDirty);

    const isDelivered = order.status === 'delivered';
    const blockReason = findBlockReason(order, draft, preview);
    const settleButton = (
        <SettleButton
            orderId={order.id}
            form={form}
            preview={preview}
            draft={draft}
            disabled={blockReason !== undefined}
        />
    );
    return (
        <Screen
            footer={isDelivered ? settleButton : <SaveFeesButton orderId={order.id} form={form} />}
            footerHint={isDelivered ? blockReason && t(`settle.blocked.${blockReason}`) : t('fees.hint')}>
            <ConnectionBanner error={error} />
            {isDelivered && <UncheckedItemsBanner order={order} />}
            <FeesCard control={form.control} feesCents={draft?.bill.feesCents} />
            {isDelivered && <ReceiptTotalCard order={order} form={form} draft={draft} />}
            {draft && <SharesPreview order={order} preview={preview} />}
        </Screen>
    );
}
