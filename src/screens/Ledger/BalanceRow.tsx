import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {ListItem} from '../../components/layout/ListItem';
import {Row} from '../../components/layout/Row';
import {SecondaryContent} from '../../components/layout/SecondaryContent';
import {LabeledAmount} from '../../components/money/LabeledAmount';
import type {Balance, Balances} from '../../definitions/api';
import {getBalanceColor, getBalanceSign} from '../../entities/balanceSign';
import {findRequestByCreditor, findRequestByDebtor} from '../../entities/ledger';
import {useFormatDay} from '../../hooks/useFormatDay';
import {useNavigator} from '../../hooks/useNavigator';
import type {UserNames} from '../../hooks/useUserNames';

interface BalanceRowProps {
    balance: Balance;
    ledger: Balances;
    names: UserNames;
    isSelected: boolean;
}

export function BalanceRow({balance, ledger, names, isSelected}: BalanceRowProps): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const {userId, amountCents} = balance;
    return (
        <ListItem
            tone={isSelected ? 'neutral' : undefined}
            leading={<Avatar person={names.getUser(userId)} size="lg" />}
            title={names.getFullName(userId)}
            subtitle={<BalanceStatus balance={balance} ledger={ledger} />}
            trailing={
                <LabeledAmount
                    align="flex-end"
                    label={t(`balances.${getBalanceSign(amountCents)}`)}
                    cents={Math.abs(amountCents)}
                    color={getBalanceColor(amountCents)}
                />
            }
            chevron={false}
            onPress={() => navigator.openDetail('MemberProfile', {userId})}
        />
    );
}

function BalanceStatus({balance, ledger}: Pick<BalanceRowProps, 'balance' | 'ledger'>): ReactElement {
    const {t} = useTranslation('ledger');
    const formatDay = useFormatDay();
    const ownRequest = findRequestByDebtor(ledger, balance.userId);
    if (ownRequest) {
        return (
            <SecondaryContent>
                {t(ownRequest.status === 'marked_paid' ? 'balances.untilYouConfirm' : 'balances.requested')}
            </SecondaryContent>
        );
    }
    if (findRequestByCreditor(ledger, balance.userId)?.status === 'marked_paid') {
        return <SecondaryContent>{t('balances.untilConfirmed')}</SecondaryContent>;
    }
    if (balance.amountCents > 0) {
        return (
            <Row gap="xxs">
                <AppText variant="label" color="accentText">
                    {t('request.payment')}
                </AppText>
                <Icon name="chevron-right" size="sm" color="accentText" />
            </Row>
        );
    }
    return <SecondaryContent>{t('balances.lastChange', {day: formatDay(balance.updatedAt)})}</SecondaryContent>;
}
