import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import type {FooterProps} from '../../../components/layout/BottomActionBar';
import {countUnits, listOwnerIds} from '../../../entities/order';
import {listCheckableItems, listUncheckedItems} from '../../../entities/orderArrival';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderAction} from '../../../hooks/useOrderAction';
import {useUserNames} from '../../../hooks/useUserNames';
import type {ArrivalCheck} from './useArrivalCheck';

const MAX_NAME_COUNT = 3;

/** "Everything arrived" while the user has items to check, and then the step that follows. */
export function useArrivalFooter(
    {order, isSaving, confirmUncheckedItems}: ArrivalCheck,
    isOpenedFromSettle: boolean,
): FooterProps {
    const {t} = useTranslation('arrival');
    const {formatList} = useFormatters();
    const {getName} = useUserNames(order.users);
    const navigator = useNavigator();
    const userId = useCurrentUser().id;
    const action = useOrderAction(order);
    const count = countUnits(listUncheckedItems(listCheckableItems(order, userId)));
    if (count > 0) {
        return {
            footerHint: t(order.ordererId === userId ? 'confirmHint' : 'confirmOwnHint', {count}),
            footer: <PrimaryButton {...action} onPress={confirmUncheckedItems} />,
        };
    }
    const names = listOwnerIds(listUncheckedItems(order.items)).map(getName);
    return {
        footerHint: names.length > 0 ? t('waiting', {names: formatList(names, MAX_NAME_COUNT)}) : t('complete'),
        footer: (
            <PrimaryButton
                {...action}
                busy={isSaving}
                onPress={isOpenedFromSettle ? navigator.close : action.onPress}
            />
        ),
    };
}
