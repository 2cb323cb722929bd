import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {MenuList} from '../Menu/MenuList';

/** The menu from which the orderer adds dishes for any member, also after the lock. */
export function MemberItemMenuScreen({orderId, restaurantId}: ScreenParams['MemberItemMenu']): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    useTopBar({title: t('tabs.menu'), subtitle: t('commands.addMemberItem')});
    return (
        <Screen scroll={false} footer={<PrimaryButton title={t('common:actions.done')} onPress={navigator.close} />}>
            <MenuList
                restaurantId={restaurantId}
                notices={<ConnectionBanner />}
                onSelect={choice => navigator.showSheet('AddMemberItem', {orderId, ...choice})}
            />
        </Screen>
    );
}
