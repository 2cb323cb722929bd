import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {MinimumOrderBar} from '../../../components/order/MinimumOrderBar';
import type {Order} from '../../../definitions/api';
import {countUnits, getMinimumShortfallCents, getTotalCents, listOwnerIds} from '../../../entities/order';
import {useFormatters} from '../../../hooks/useFormatters';

export function TotalsCard({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const {items, restaurant} = order;
    const hasMinimum = restaurant.minOrderCents > 0;
    const shortfallCents = getMinimumShortfallCents(order);
    const counts = [t('itemCount', {count: countUnits(items)}), t('memberCount', {count: listOwnerIds(items).length})];
    const minimumBadge =
        shortfallCents > 0 ? (
            <Badge tone="accent" text={t('minimum.shortfall', {amount: formatAmount(shortfallCents)})} />
        ) : (
            <Badge tone="positive" icon="check" text={t('minimum.reached')} />
        );
    return (
        <Card gap="sm">
            <Row wrap justify="space-between">
                <Amount variant="amountLarge" cents={getTotalCents(items)} />
                {hasMinimum && minimumBadge}
            </Row>
            {hasMinimum && <MinimumOrderBar order={order} />}
            <Row wrap justify="space-between">
                <SecondaryContent>{counts.join(' · ')}</SecondaryContent>
                {hasMinimum && (
                    <SecondaryContent>
                        {t('minimum.amount', {amount: formatAmount(restaurant.minOrderCents)})}
                    </SecondaryContent>
                )}
            </Row>
        </Card>
    );
}
