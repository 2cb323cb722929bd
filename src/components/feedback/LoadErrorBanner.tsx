import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueryState} from '../../definitions/QueryState';
import {useAppSelector} from '../../hooks/useAppSelector';
import {getErrorMessage} from '../../locales/getErrorMessage';
import {selectIsOnline} from '../../store/selectors';
import {AppText} from '../AppText';
import {CompactButton} from '../buttons/CompactButton';
import {Stack} from '../layout/Stack';
import {Banner} from './Banner';

interface LoadErrorBannerProps extends Omit<QueryState<unknown>, 'currentData'> {
    title?: string;
    /** Replaces the translation of `error`. */
    message?: string;
}

/** Reports the failed query of a sheet or of one section of a screen. */
export function LoadErrorBanner({
    error,
    refetch,
    title,
    message = getErrorMessage(error),
}: LoadErrorBannerProps): ReactElement {
    const {t} = useTranslation();
    const isOnline = useAppSelector(selectIsOnline);
    if (isOnline) {
        return (
            <Banner
                tone="error"
                title={title}
                message={message}
                action={{label: t('actions.retry'), onPress: refetch}}
            />
        );
    }
    // Plain text, because a screen has its `ConnectionBanner` above.
    return (
        <Stack padding="lg" align="center">
            <AppText color="textSecondary" align="center">
                {t('loadError.offline.message')}
            </AppText>
            <CompactButton icon="refresh-cw" title={t('actions.retry')} onPress={refetch} />
        </Stack>
    );
}
