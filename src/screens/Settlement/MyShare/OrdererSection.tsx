import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Balances, Order} from '../../../definitions/api';
import {calculateBill} from '../../../entities/bill';
import {getCorrectionsCents} from '../../../entities/corrections';
import {getDebtStatus} from '../../../entities/ledger';
import {findShare} from '../../../entities/order';
import {listShareUserIds} from '../../../entities/shareLines';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {ReceiptsRow} from '../Receipts/ReceiptsRow';
import {ShareRow} from '../ShareRow';

const STATUS_COLORS = {
    none: 'positive',
    open: 'textSecondary',
    requested: 'textSecondary',
    markedPaid: 'warning',
} as const;

/** Everyone's shares, and what the orderer can still change after settling. */
export function OrdererSection({order, ledger}: {order: Order; ledger?: Balances}): ReactElement {
    const {t} = useTranslation('settlement');
    const navigator = useNavigator();
    const names = useUserNames(order.users);
    const orderId = order.id;
    return (
        <>
            <SectionHeader title={t('shares.title')} />
            <ListCard>
                {listShareUserIds(order, order.shares)
                    .filter(userId => userId !== order.ordererId)
                    .map(userId => (
                        <ShareRow
                            key={userId}
                            userId={userId}
                            names={names}
                            share={findShare(order, userId)}
                            correctionsCents={getCorrectionsCents(order, userId)}
                            status={ledger && <DebtStatus ledger={ledger} debtorId={userId} />}
                            onPress={() => navigator.push('MemberShare', {orderId, userId})}
                        />
                    ))}
                <CardSection>
                    <AmountRow
                        variant="bodyStrong"
                        title={t('shares.totalWithOwnShare')}
                        cents={calculateBill(order.items, order).totalCents}
                    />
                </CardSection>
            </ListCard>
            {order.status === 'settled' && (
                <ListCard>
                    <ListItem
                        icon="pencil"
                        title={t('correction.add')}
                        onPress={() => navigator.showModal('Correction', {orderId})}
                    />
                    <ReceiptsRow order={order} />
                </ListCard>
            )}
        </>
    );
}

function DebtStatus({ledger, debtorId}: {ledger: Balances; debtorId: string}): ReactElement {
    const {t} = useTranslation('settlement');
    const status = getDebtStatus(ledger, debtorId);
    return (
        <AppText variant="caption" color={STATUS_COLORS[status]}>
            {t(`shares.debtStatus.${status}`)}
        </AppText>
    );
}
