import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {IconLabel} from '../../../components/IconLabel';
import type {OrderItem} from '../../../definitions/api';
import {formatQuantityAndName, getTotalCents} from '../../../entities/order';
import {listMissingItems, listUncheckedItems} from '../../../entities/orderArrival';
import {useFormatters} from '../../../hooks/useFormatters';

interface ArrivalSummaryProps {
    items: OrderItem[];
    checkableItems: OrderItem[];
}

/** What comes off the bill, and how to report a part of an item. */
export function ArrivalSummary({items, checkableItems}: ArrivalSummaryProps): ReactElement {
    const {t} = useTranslation('arrival');
    const {formatAmount, formatList} = useFormatters();
    const missingItems = listMissingItems(items);
    const deductions = missingItems.map(
        item => `${formatQuantityAndName(item)} ${formatAmount(getTotalCents([item]))}`,
    );
    return (
        <>
            {missingItems.length > 0 && (
                <Banner
                    icon="receipt-euro"
                    title={t('deduction', {amount: formatAmount(getTotalCents(missingItems))})}
                    message={formatList(deductions)}
                />
            )}
            {listUncheckedItems(checkableItems).some(({quantity}) => quantity > 1) && (
                <IconLabel icon="info" text={t('partialHint')} />
            )}
        </>
    );
}
