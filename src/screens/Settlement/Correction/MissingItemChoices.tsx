import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {ListCard} from '../../../components/layout/ListCard';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Order, OrderItem} from '../../../definitions/api';
import {getRefundCents, listRefundableItems} from '../../../entities/corrections';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CorrectionForm} from './correctionForm';

/** Choosing an item fills in the form with the refund for one unit of it. */
export function MissingItemChoices({order, form}: {order: Order; form: CorrectionForm}): ReactElement | null {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const [userId, itemId, note] = useWatch({control: form.control, name: ['userId', 'itemId', 'note']});
    const items = listRefundableItems(order, userId);
    const formatNote = ({name}: OrderItem): string => t('correction.missingNote', {name});

    function selectItem(item: OrderItem): void {
        const refundCents = getRefundCents(order, item);
        const hasTypedNote = note !== '' && !order.items.map(formatNote).includes(note);
        form.reset(
            {
                userId,
                itemId: item.id,
                direction: refundCents < 0 ? 'charge' : 'refund',
                amountCents: formatAmount(Math.abs(refundCents)),
                note: hasTypedNote ? note : formatNote(item),
            },
            {keepDefaultValues: true},
        );
    }

    function describeRefund(item: OrderItem): string {
        const refundCents = getRefundCents(order, item);
        const amount = formatAmount(refundCents);
        if (item.quantity > 1) {
            return t('correction.refundOneUnit', {amount, quantity: item.quantity});
        }
        return t(refundCents === item.unitPriceCents ? 'correction.refund' : 'correction.refundWithFees', {amount});
    }

    return items.length === 0 ? null : (
        <>
            <SectionHeader title={t('correction.missingItem')} />
            <ListCard>
                {items.map(item => (
                    <ToggleRow
                        key={item.id}
                        type="checkbox"
                        title={item.name}
                        subtitle={describeRefund(item)}
                        checked={item.id === itemId}
                        onChange={isChecked => (isChecked ? selectItem(item) : form.setValue('itemId', null))}
                    />
                ))}
            </ListCard>
        </>
    );
}
