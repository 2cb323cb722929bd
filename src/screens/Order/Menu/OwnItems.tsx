import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {UnsentLabel} from '../../../components/feedback/UnsentLabel';
import {IconLabel} from '../../../components/IconLabel';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {QuantityTile} from '../../../components/QuantityTile';
import type {OrderItem} from '../../../definitions/api';
import {getTotalCents} from '../../../entities/order';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUnsentItemIds} from '../../../hooks/useUnsentItemIds';

interface OwnItemsProps {
    orderId: string;
    items: OrderItem[];
}

export function OwnItems({orderId, items}: OwnItemsProps): ReactElement {
    const {t} = useTranslation('order');
    const unsentIds = useUnsentItemIds();
    const hasUnsentItem = items.some(({id}) => unsentIds.includes(id));
    return (
        <>
            <SectionHeader title={t('ownItems')} trailing={<Amount cents={getTotalCents(items)} />} />
            <ListCard>
                {items.map(item => (
                    <OwnItemRow
                        key={item.id}
                        orderId={orderId}
                        item={item}
                        isUnsent={unsentIds.includes(item.id)}
                        showsSentLabel={hasUnsentItem}
                    />
                ))}
            </ListCard>
        </>
    );
}

interface OwnItemRowProps {
    orderId: string;
    item: OrderItem;
    isUnsent: boolean;
    /** Labels the item as sent, unless `isUnsent` is true. */
    showsSentLabel: boolean;
}

function OwnItemRowContent({orderId, item, isUnsent, showsSentLabel}: OwnItemRowProps): ReactElement {
    const {t} = useTranslation('outbox');
    const navigator = useNavigator();
    const isNarrow = useIsNarrowLayout();
    const sentLabel = showsSentLabel && <IconLabel icon="check" color="positive" text={t('sent')} />;
    return (
        <ListItem
            leading={<QuantityTile quantity={item.quantity} />}
            title={item.name}
            subtitle={
                <>
                    <SecondaryContent>{item.note}</SecondaryContent>
                    {isUnsent ? <UnsentLabel /> : sentLabel}
                </>
            }
            trailing={<Amount cents={getTotalCents([item])} />}
            chevron={!isNarrow}
            onPress={() => navigator.showSheet('EditOrderItem', {orderId, itemId: item.id})}
        />
    );
}

const OwnItemRow = memo(OwnItemRowContent);
