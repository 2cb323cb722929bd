import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {requestNotificationPermission} from '../../services/notifications/syncNotifications';
import {dismissPermissionPrompt} from '../../store/notificationsSlice';
import {Banner} from '../feedback/Banner';

/** Says what notifications are for before the system asks, which it does only once. */
function PermissionPromptContent({dismissible}: {dismissible?: boolean}): ReactElement | null {
    const {t} = useTranslation('notifications');
    const dispatch = useAppDispatch();
    const permission = useAppSelector(state => state.notifications.permission);
    const isDismissed = useAppSelector(state => state.notifications.isPromptDismissed);
    if (permission !== 'undetermined' || (dismissible && isDismissed)) {
        return null;
    }
    return (
        <Banner
            tone="accent"
            icon="bell"
            title={t('prompt.title')}
            message={t('prompt.message')}
            action={{label: t('prompt.allow'), onPress: () => dispatch(requestNotificationPermission())}}
            onDismiss={dismissible ? () => dispatch(dismissPermissionPrompt()) : undefined}
        />
    );
}

export const PermissionPrompt = memo(PermissionPromptContent);
