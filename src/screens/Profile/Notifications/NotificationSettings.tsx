import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {PermissionPrompt} from '../../../components/notifications/PermissionPrompt';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {usePlatform} from '../../../hooks/usePlatform';
import {NotificationMatrix} from './NotificationMatrix';

export function NotificationSettings(): ReactElement {
    const isDenied = useAppSelector(state => state.notifications.permission === 'denied');
    return (
        <>
            {isDenied ? <PermissionDeniedBanner /> : <PermissionPrompt />}
            <NotificationMatrix />
        </>
    );
}

function PermissionDeniedBanner(): ReactElement {
    const {t} = useTranslation('notifications');
    const {openSettings} = usePlatform().notifications;
    return (
        <Banner
            tone="warning"
            icon="bell-off"
            title={t('denied.title')}
            message={t(openSettings ? 'denied.phone' : 'denied.browser')}
            action={openSettings && {label: t('denied.openSettings'), onPress: openSettings}}
        />
    );
}
