import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, PreviousItem} from '../../definitions/api';
import {formatItemNames, getTotalCents, listUserItems} from '../../entities/order';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useOrderStatus} from '../../hooks/useOrderStatus';
import {usePreviousItems} from '../../hooks/usePreviousItems';
import {addItem} from '../../services/outbox/operations';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {CompactButton} from '../buttons/CompactButton';
import {IconButton} from '../buttons/IconButton';
import {Illustration} from '../illustrations/Illustration';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';

const ILLUSTRATION_WIDTH = 48;

function isSameDish(item: PreviousItem, other: PreviousItem): boolean {
    return (item.menuItemId ?? item.name) === (other.menuItemId ?? other.name);
}

/** Adds the user's previous items in one tap. Empty without such items, once one is in the order, and after the lock. */
export function PreviousItemsCard({order}: {order: Order}): ReactElement | null {
    const {t} = useTranslation(['order', 'common']);
    const {cuisineTints} = useAppTheme();
    const {formatAmount} = useFormatters();
    const dispatch = useAppDispatch();
    const isNarrow = useIsNarrowLayout();
    const status = useOrderStatus(order);
    const previousItems = usePreviousItems(order.restaurant.id);
    const ownItems = listUserItems(order, useCurrentUser().id);
    const isAdded = previousItems.some(item => ownItems.some(ownItem => isSameDish(item, ownItem)));
    if (status !== 'collecting' || previousItems.length === 0 || isAdded) {
        return null;
    }
    const buttonProps = {
        variant: 'surface',
        tone: 'accent',
        label: t('addPreviousItems'),
        onPress: (): void => previousItems.forEach(item => dispatch(addItem(order, item))),
    } as const;
    return (
        <Card padding="md" tint={cuisineTints[order.restaurant.cuisine]}>
            <Row>
                <Illustration name={order.restaurant.cuisine} width={ILLUSTRATION_WIDTH} />
                <Stack grow gap="none">
                    <AppText variant="heading">{t('previousItems')}</AppText>
                    <AppText variant="secondary" numberOfLines={3}>
                        {`${formatItemNames(previousItems)} · ${formatAmount(getTotalCents(previousItems))}`}
                    </AppText>
                </Stack>
                {isNarrow ? (
                    <IconButton {...buttonProps} icon="plus" />
                ) : (
                    <CompactButton {...buttonProps} title={t('common:actions.add')} />
                )}
            </Row>
        </Card>
    );
}
