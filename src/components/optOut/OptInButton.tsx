import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Today} from '../../definitions/api';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {setOptOut} from '../../services/outbox/operations';
import {SecondaryButton} from '../buttons/SecondaryButton';

/** The pinned button of a member who has opted out of the current date. */
export function OptInButton({today: {groupId, date}}: {today: Today}): ReactElement {
    const {t} = useTranslation('today');
    const dispatch = useAppDispatch();
    return (
        <SecondaryButton
            title={t('optOut.end')}
            onPress={() => dispatch(setOptOut({groupId, date, optedOut: false}))}
        />
    );
}
