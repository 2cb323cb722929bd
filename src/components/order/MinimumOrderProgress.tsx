import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../definitions/api';
import {getMinimumShortfallCents} from '../../entities/order';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {MinimumOrderBar} from './MinimumOrderBar';

const MIN_BAR_WIDTH = 32;

/** The minimum-order bar and its text on one line, which fills a `Row`. Empty if the restaurant has no minimum. */
export function MinimumOrderProgress({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const isNarrow = useIsNarrowLayout();
    const shortfallCents = getMinimumShortfallCents(order);
    if (order.restaurant.minOrderCents === 0) {
        return null;
    }
    return (
        <Row grow gap="md">
            <Stack grow minWidth={MIN_BAR_WIDTH}>
                <MinimumOrderBar order={order} />
            </Stack>
            <AppText
                variant={isNarrow ? 'caption' : 'label'}
                align="right"
                color={shortfallCents > 0 ? 'accentText' : 'positive'}>
                {shortfallCents > 0
                    ? t('minimum.shortfall', {amount: formatAmount(shortfallCents)})
                    : t('minimum.reached')}
            </AppText>
        </Row>
    );
}
