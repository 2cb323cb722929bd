import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueryState} from '../../definitions/QueryState';
import {getErrorMessage} from '../../locales/getErrorMessage';
import {Banner} from './Banner';

/** Reports the failed query of a sheet or of one section of a screen. */
export function LoadErrorBanner({error, refetch}: Omit<QueryState<unknown>, 'currentData'>): ReactElement {
    const {t} = useTranslation();
    return (
        <Banner tone="error" message={getErrorMessage(error)} action={{label: t('actions.retry'), onPress: refetch}} />
    );
}
