import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {useUserNames} from '../../../hooks/useUserNames';
import {ReceiptCard} from './ReceiptCard';
import {ReceiptSkeleton} from './ReceiptSkeleton';

/** Another member's share, as the orderer sees it. */
export function MemberShareScreen({orderId, userId}: ScreenParams['MemberShare']): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    const ownId = useCurrentUser().id;
    const query = useOrderQuery(orderId);
    const {getFullName} = useUserNames(query.currentData?.users ?? []);
    useTopBar({title: t('memberShare.title'), subtitle: query.currentData && getFullName(userId)});
    const correctButton = (
        <PrimaryButton
            icon="pencil"
            title={t('correction.add')}
            onPress={() => navigator.showModal('Correction', {orderId, userId})}
        />
    );
    return (
        <QueryScreen query={query} skeleton={<ReceiptSkeleton />}>
            {order => (
                <Screen
                    onRefresh={query.refetch}
                    footer={order.status === 'settled' && order.ordererId === ownId && correctButton}>
                    <ConnectionBanner error={query.error} />
                    <ReceiptCard order={order} userId={userId} totalLabel={t('shares.total')} />
                </Screen>
            )}
        </QueryScreen>
    );
}
