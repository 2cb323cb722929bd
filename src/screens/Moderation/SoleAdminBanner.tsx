import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/feedback/Banner';
import type {UserSummary} from '../../definitions/api';
import {useAppSelector} from '../../hooks/useAppSelector';
import {usePlatform} from '../../hooks/usePlatform';
import {selectServerToday} from '../../store/selectors';

/** Warns a reporter whose report would be reviewed by the person that it is about. */
export function SoleAdminBanner({reportedUser}: {reportedUser: UserSummary}): ReactElement | null {
    const {t} = useTranslation('moderation', {keyPrefix: 'report.soleAdmin'});
    const {supportEmail} = usePlatform().configuration;
    const admins = useAppSelector(selectServerToday)?.members.filter(member => member.role === 'admin');
    if (!admins?.every(admin => admin.id === reportedUser.id)) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            title={t('title', {name: reportedUser.displayName})}
            message={supportEmail ? t('messageWithContact', {email: supportEmail}) : t('message')}
        />
    );
}
