import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {Order} from '../../definitions/api';
import {useNavigator} from '../../hooks/useNavigator';
import {useOrderQuery} from '../../hooks/useOrderQuery';

interface OrderSheetProps {
    orderId: string;
    children: (order: Order) => ReactElement;
}

/** Gives a sheet the live order, which the covered screen no longer polls. */
export function OrderSheet({orderId, children}: OrderSheetProps): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    const order = useOrderQuery(orderId).currentData;
    if (order) {
        return children(order);
    }
    return (
        <BottomSheet title={t('title')} onClose={navigator.close}>
            <SkeletonRows count={2} />
        </BottomSheet>
    );
}
