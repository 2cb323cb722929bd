import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHasPassed} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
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
export function OutboxBanners({deadline, error}: OutboxBannersProps): ReactElement {
    const {t} = useTranslation(['outbox', 'errors']);
    const {formatTime} = useFormatters();
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const hasDeadlinePassed = useHasPassed(deadline);
    const unsentCount = useAppSelector(selectUnsentEntries).length;
    const rejectedEntries = useAppSelector(selectRejectedEntries);
    return (
        <>
            {unsentCount > 0 ? (
                <Banner
                    tone="warning"
                    icon={isOnline ? 'clock' : 'wifi-off'}
                    title={t(isOnline ? 'unsent.online' : 'unsent.offline', {count: unsentCount})}
                    message={
                        !isOnline && deadline && !hasDeadlinePassed
                            ? t('unsent.reconnectBefore', {time: formatTime(deadline), count: unsentCount})
                            : t('unsent.retrying')
                    }
                />
            ) : (
                <ConnectionBanner error={error} />
            )}
            {rejectedEntries.map(({clientId, op, dish, delivery}) => (
                <Banner
                    key={clientId}
                    tone="error"
                    title={t(`errors:${delivery.errorCode}`)}
                    message={t(`rejected.${op.type}`, {dish: dish?.name})}
                    onDismiss={() => dispatch(removeEntries([clientId]))}
                />
            ))}
        </>
    );
}
