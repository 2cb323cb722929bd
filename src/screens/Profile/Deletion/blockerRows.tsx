import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {IconLabel} from '../../../components/IconLabel';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {ListItem} from '../../../components/layout/ListItem';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {LabeledAmount} from '../../../components/money/LabeledAmount';
import type {OpenBalance, UnsettledOrder} from '../../../definitions/api';
import {getBalanceColor, getBalanceSign} from '../../../entities/balanceSign';
import {isPlaced} from '../../../entities/order';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {openLink} from '../../../services/links/openLink';
import {selectAccessibleGroups, selectGroupId} from '../../../store/selectors';

/** Switching the group closes every screen, so a screen of another group opens through its link. */
function useOpenInGroup(groupId: string, path: string, pushScreen: () => void): () => void {
    return useAppSelector(selectGroupId) === groupId ? pushScreen : () => openLink(`${path}?groupId=${groupId}`);
}

export function OpenBalanceRow(balance: OpenBalance): ReactElement {
    const {groupId, groupName, userId, displayName, amountCents, hasUnconfirmedPayment} = balance;
    const {t} = useTranslation('profile', {keyPrefix: 'deletion.balances'});
    const navigator = useNavigator();
    const isNarrow = useIsNarrowLayout();
    const openBalance = useOpenInGroup(groupId, `/members/${userId}`, () => navigator.push('MemberProfile', {userId}));
    return (
        <ListItem
            leading={!isNarrow && <Avatar size="lg" person={{id: userId, displayName}} />}
            title={displayName}
            subtitle={
                <>
                    <SecondaryContent>{groupName}</SecondaryContent>
                    {hasUnconfirmedPayment && <IconLabel icon="hourglass" color="warning" text={t('unconfirmed')} />}
                </>
            }
            trailing={
                <LabeledAmount
                    align="flex-end"
                    label={t(getBalanceSign(amountCents))}
                    cents={Math.abs(amountCents)}
                    color={getBalanceColor(amountCents)}
                />
            }
            onPress={openBalance}
        />
    );
}

export function UnsettledOrderRow(order: UnsettledOrder): ReactElement {
    const {groupId, groupName, orderId, orderStatus, restaurantName, cuisine, date} = order;
    const {t} = useTranslation('order');
    const {formatShortDate} = useFormatters();
    const navigator = useNavigator();
    const group = useAppSelector(selectAccessibleGroups).find(({id}) => id === groupId);
    // A former member sees an order only once it is placed.
    const canOpen = group?.status === 'active' || (group !== undefined && isPlaced(orderStatus));
    const openOrder = useOpenInGroup(groupId, `/orders/${orderId}`, () => navigator.push('Order', {orderId}));
    return (
        <ListItem
            leading={<CuisineTile cuisine={cuisine} size="sm" />}
            title={restaurantName}
            subtitle={`${groupName} · ${formatShortDate(date)}`}
            trailing={<Badge text={t(`status.${orderStatus}`)} />}
            onPress={canOpen ? openOrder : undefined}
        />
    );
}
