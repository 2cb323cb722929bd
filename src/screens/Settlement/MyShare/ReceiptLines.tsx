/** The sections of a `ReceiptCard`. Each ends with its divider, or renders nothing. */
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';
import {Stack} from '../../../components/layout/Stack';
import type {Order} from '../../../definitions/api';
import {listUserCorrections} from '../../../entities/corrections';
import {findShare, formatQuantityAndName, getTotalCents, listOwnerIds, listUserItems} from '../../../entities/order';
import {listChargedItems, listMissingItems} from '../../../entities/orderArrival';
import {listFeeLines} from '../../../entities/shareLines';
import {useUserNames} from '../../../hooks/useUserNames';
import {DashedDivider} from './ReceiptFrame';

export interface ReceiptProps {
    order: Order;
    userId: string;
}

export function ItemLines({order, userId}: ReceiptProps): ReactElement {
    const {t} = useTranslation('settlement');
    const items = listUserItems(order, userId);
    return (
        <Section>
            {items.length === 0 && <AppText color="textSecondary">{t('receipt.noItems')}</AppText>}
            {listChargedItems(items).map(item => (
                <AmountRow
                    key={item.id}
                    title={formatQuantityAndName(item)}
                    detail={item.note}
                    cents={getTotalCents([item])}
                />
            ))}
            {listMissingItems(items).map(item => (
                <AmountRow
                    key={item.id}
                    title={formatQuantityAndName(item)}
                    detail={t('receipt.missing')}
                    cents={0}
                    color="textSecondary"
                />
            ))}
        </Section>
    );
}

export function FeeLines({order, userId}: ReceiptProps): ReactElement | null {
    const {t} = useTranslation('settlement');
    const share = findShare(order, userId);
    const lines = share ? listFeeLines(share, order.diffMode) : [];
    if (lines.length === 0) {
        return null;
    }
    const participantCount = listOwnerIds(listChargedItems(order.items)).length;
    return (
        <Section title={t(`receipt.split.${order.splitMode}`, {count: participantCount})}>
            {lines.map(({kind, cents}) => (
                <AmountRow key={kind} title={t(`receipt.lines.${kind}`)} cents={cents} color="textSecondary" />
            ))}
        </Section>
    );
}

/** The orderer's receipt has the counterpart of every member's correction. */
export function CorrectionLines({order, userId}: ReceiptProps): ReactElement | null {
    const {t} = useTranslation('settlement');
    const {getName} = useUserNames(order.users);
    const isOrderer = userId === order.ordererId;
    const corrections = isOrderer ? order.corrections : listUserCorrections(order, userId);
    if (corrections.length === 0) {
        return null;
    }
    return (
        <Section title={t('receipt.corrections')}>
            {corrections.map(({id, userId: memberId, amountCents, note}) =>
                isOrderer ? (
                    <AmountRow key={id} title={getName(memberId)} detail={note} cents={-amountCents} />
                ) : (
                    <AmountRow key={id} title={note ?? t('correction.title')} cents={amountCents} />
                ),
            )}
        </Section>
    );
}

function Section({title, children}: {title?: string; children: ReactNode}): ReactElement {
    return (
        <>
            <Stack gap="sm">
                {title ? <AppText variant="caption">{title}</AppText> : null}
                {children}
            </Stack>
            <DashedDivider />
        </>
    );
}
