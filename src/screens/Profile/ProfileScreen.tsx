import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {Screen} from '../../components/layout/Screen';
import {hasPaymentMethod} from '../../entities/ledger';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDefaultDetail} from '../../hooks/useDefaultDetail';
import {useNavigator} from '../../hooks/useNavigator';
import {usePlatform} from '../../hooks/usePlatform';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {AccountSection} from './AccountSection';
import {AppearanceCard} from './AppearanceCard';
import {NotificationSettings} from './Notifications/NotificationSettings';
import {PaymentDetailsCard} from './PaymentDetailsCard';
import {PrivacySection} from './PrivacySection';
import {ProfileHeader} from './ProfileHeader';

/** It also opens from Join, so nothing on it needs a current group. */
export function ProfileScreen(): ReactElement {
    const {t} = useTranslation(['profile', 'help']);
    const navigator = useNavigator();
    const {appVersion} = usePlatform().configuration;
    const hasPaymentDetails = hasPaymentMethod(useCurrentUser());
    const {refetch} = api.endpoints.getCurrentUser.useQuerySubscription();
    useTopBar({
        title: t('title'),
        rightButtons: [{icon: 'circle-help', label: t('help:title'), onPress: () => navigator.openDetail('Help')}],
    });
    useDefaultDetail({name: 'Help'});

    const addButton = (
        <PrimaryButton icon="landmark" title={t('payment.add')} onPress={() => navigator.showModal('PaymentDetails')} />
    );
    return (
        <Screen footer={hasPaymentDetails ? undefined : addButton} onRefresh={refetch}>
            <ConnectionBanner />
            <ProfileHeader />
            {hasPaymentDetails && <PaymentDetailsCard />}
            <NotificationSettings />
            <AppearanceCard />
            <PrivacySection />
            <AccountSection />
            <AppText variant="caption" color="textSecondary" align="center">
                {t('version', {version: appVersion})}
            </AppText>
        </Screen>
    );
}
