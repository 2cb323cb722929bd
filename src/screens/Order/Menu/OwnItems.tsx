import type {ReactElement} from 'react';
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
    const {t} = useTranslation(['order', 'outbox']);
    const navigator = useNavigator();
    const isNarrow = useIsNarrowLayout();
    const unsentIds = useUnsentItemIds();
    const hasUnsentItem = items.some(({id}) => unsentIds.includes(id));
    const sentLabel = hasUnsentItem && <IconLabel icon="check" color="positive" text={t('outbox:sent')} />;
    return (
        <>
            <SectionHeader title={t('ownItems')} trailing={<Amount cents={getTotalCents(items)} />} />
            <ListCard>
                {items.map(item => (
                    <ListItem
                        key={item.id}
                        leading={<QuantityTile quantity={item.quantity} />}
                        title={item.name}
                        subtitle={
                            <>
                                <SecondaryContent>{item.note}</SecondaryContent>
                                {unsentIds.includes(item.id) ? <UnsentLabel /> : sentLabel}
                            </>
                        }
                        trailing={<Amount cents={getTotalCents([item])} />}
                        chevron={!isNarrow}
                        onPress={() => navigator.showSheet('EditOrderItem', {orderId, itemId: item.id})}
                    />
                ))}
            </ListCard>
        </>
    );
}
