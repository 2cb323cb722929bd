import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconLabel} from '../IconLabel';

export function UnsentLabel(): ReactElement {
    const {t} = useTranslation('outbox');
    return <IconLabel icon="clock" color="warning" text={t('notSentYet')} />;
}
