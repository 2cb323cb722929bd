import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {AmountRow} from '../../../components/AmountRow';
import {Avatar} from '../../../components/Avatar';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Balances, Order} from '../../../definitions/api';
import {findRequestByCreditor, getBalanceCents} from '../../../entities/ledger';
import {listDebtLines} from '../../../entities/shareLines';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';

interface PairBalanceSectionProps {
    order: Order;
    ordererId: string;
    ledger: Balances;
}

/** Leads from the user's share to their net balance with the orderer. */
export function PairBalanceSection({order, ordererId, ledger}: PairBalanceSectionProps): ReactElement {
    const {t} = useTranslation(['settlement', 'ledger']);
    const {formatAmount} = useFormatters();
    const {getName, getUser} = useUserNames(order.users);
    const navigator = useNavigator();
    const isNarrow = useIsNarrowLayout();
    const userId = useCurrentUser().id;
    const name = getName(ordererId);
    const balanceCents = getBalanceCents(ledger, ordererId);
    const request = findRequestByCreditor(ledger, ordererId);
    const tone = balanceCents < 0 ? 'negative' : 'positive';
    return (
        <>
            <SectionHeader title={t('pair.title', {name})} />
            <ListCard>
                <CardSection>
                    {listDebtLines(order, userId, -balanceCents).map(({kind, cents}) => (
                        <AmountRow key={kind} title={t(`pair.lines.${kind}`)} cents={cents} />
                    ))}
                </CardSection>
                <ListItem
                    tone={tone}
                    leading={!isNarrow && <Avatar person={getUser(ordererId)} size="md" />}
                    title={t(`ledger:pairBalance.${balanceCents === 0 ? 'zero' : tone}`, {name})}
                    titleColor={tone}
                    subtitle={
                        request?.status === 'marked_paid' &&
                        t('pair.waiting', {amount: formatAmount(request.amountCents)})
                    }
                    trailing={
                        balanceCents !== 0 && (
                            <Amount variant="amountLarge" color={tone} cents={Math.abs(balanceCents)} />
                        )
                    }
                    onPress={() => navigator.push('MemberProfile', {userId: ordererId})}
                />
            </ListCard>
        </>
    );
}
