import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntryWithStatus} from '../../entities/OutboxEntry';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHasPassed} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
import {useSecondColumn} from '../../hooks/useSecondColumn';
import {removeEntries} from '../../store/outboxSlice';
import {selectIsOnline, selectRejectedEntries, selectUnsentEntries} from '../../store/selectors';
import {Banner} from './Banner';
import {ConnectionBanner} from './ConnectionBanner';

interface OutboxBannersProps {
    /** The deadline of the open poll or collecting order on the screen. */
    deadline?: string;
    error?: unknown;
}

/** `ConnectionBanner` for screens that write to the outbox. It also reports unsent and rejected operations. */
export function OutboxBanners({deadline, error}: OutboxBannersProps): ReactElement | null {
    const {t} = useTranslation(['outbox', 'errors']);
    const {formatTime} = useFormatters();
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const hasDeadlinePassed = useHasPassed(deadline);
    const unsentCount = useAppSelector(selectUnsentEntries).length;
    const rejectedEntries = useAppSelector(selectRejectedEntries);
    // Today shows the same banners in the first column.
    if (useSecondColumn()?.tabName === 'Today') {
        return null;
    }

    function getUnsentMessage(): string {
        if (hasDeadlinePassed) {
            return t('unsent.deadlinePassed');
        }
        return !isOnline && deadline
            ? t('unsent.reconnectBefore', {time: formatTime(deadline), count: unsentCount})
            : t('unsent.retrying');
    }

    function getRejectionMessage({op, dish, delivery}: EntryWithStatus<'rejected'>): string {
        const isLateItem = op.type === 'add_item' && delivery.errorCode === 'order_locked';
        return t(`rejected.${isLateItem ? 'lateItem' : op.type}`, {dish: dish?.name});
    }
    return (
        <>
            {unsentCount > 0 ? (
                <Banner
                    tone="warning"
                    icon={isOnline ? 'clock' : 'wifi-off'}
                    title={t(isOnline ? 'unsent.online' : 'unsent.offline', {count: unsentCount})}
                    message={getUnsentMessage()}
                />
            ) : (
                <ConnectionBanner error={error} />
            )}
            {rejectedEntries.map(entry => (
                <Banner
                    key={entry.clientId}
                    tone="error"
                    title={t(`errors:${entry.delivery.errorCode}`)}
                    message={getRejectionMessage(entry)}
                    onDismiss={() => dispatch(removeEntries([entry.clientId]))}
                />
            ))}
        </>
    );
}
