import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {ListCard} from '../../../components/layout/ListCard';
import {Screen} from '../../../components/layout/Screen';
import {ScreenIntro} from '../../../components/layout/ScreenIntro';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {DeletionBlockers} from '../../../definitions/api';
import {OpenBalanceRow, UnsettledOrderRow} from './blockerRows';

export function BlockedDeletion({balances, orders, error}: DeletionBlockers & {error: unknown}): ReactElement {
    const {t} = useTranslation('profile', {keyPrefix: 'deletion'});
    const reason = balances.length > 0 ? 'balances' : 'orders';
    return (
        <Screen
            footer={<PrimaryButton disabled title={t('submit')} onPress={() => {}} />}
            footerHint={t('blockedHint')}>
            <ConnectionBanner error={error} />
            <ScreenIntro
                icon="hand-coins"
                tone="warning"
                title={t(`${reason}.title`)}
                message={t(`${reason}.message`)}
            />
            {balances.length > 0 && (
                <>
                    <SectionHeader title={t('balances.section')} />
                    <ListCard>
                        {balances.map(balance => (
                            <OpenBalanceRow key={`${balance.groupId}:${balance.userId}`} {...balance} />
                        ))}
                    </ListCard>
                </>
            )}
            {orders.length > 0 && (
                <>
                    <SectionHeader title={t('orders.section')} />
                    <ListCard>
                        {orders.map(order => (
                            <UnsettledOrderRow key={order.orderId} {...order} />
                        ))}
                    </ListCard>
                </>
            )}
        </Screen>
    );
}
