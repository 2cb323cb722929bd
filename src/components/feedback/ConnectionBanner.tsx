import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../hooks/useAppSelector';
import {useSecondColumn} from '../../hooks/useSecondColumn';
import {selectIsOnline} from '../../store/selectors';
import {Banner} from './Banner';

/** Marks content that may be outdated, because the app is offline or its last refresh failed with `error`. */
export function ConnectionBanner({error}: {error?: unknown}): ReactElement | null {
    const {t} = useTranslation();
    const isOnline = useAppSelector(selectIsOnline);
    const secondColumn = useSecondColumn();
    if (!isOnline) {
        // The first column's banner applies to both columns.
        return secondColumn ? null : (
            <Banner tone="warning" icon="wifi-off" title={t('stale.offline')} message={t('stale.message')} />
        );
    }
    return error ? <Banner tone="warning" title={t('stale.failed')} message={t('stale.message')} /> : null;
}
