import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import {useNavigator} from '../../../hooks/useNavigator';

export function ReceiptsRow({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    const count = order.receipts.length;
    return (
        <ListItem
            icon="receipt-text"
            title={count > 0 ? t('receipts.count', {count}) : t('receipts.title')}
            onPress={() => navigator.showModal('Receipts', {orderId: order.id})}
        />
    );
}
