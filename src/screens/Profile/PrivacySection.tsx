import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../components/controls/ToggleRow';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {BiometricRow} from './BiometricRow';

export function PrivacySection(): ReactElement {
    const {t} = useTranslation(['profile', 'moderation', 'help']);
    const navigator = useNavigator();
    const user = useCurrentUser();
    const changeSettings = useChangeSettings();
    return (
        <>
            <SectionHeader title={t('sections.privacy')} />
            <ListCard>
                <BiometricRow />
                <ToggleRow
                    type="switch"
                    icon="bug"
                    title={t('crashReports.title')}
                    subtitle={t('crashReports.hint')}
                    checked={user.crashReportsEnabled}
                    onChange={crashReportsEnabled => changeSettings({crashReportsEnabled})}
                />
                <ToggleRow
                    type="switch"
                    icon="chart-column"
                    title={t('usageStatistics.title')}
                    subtitle={t('usageStatistics.hint')}
                    checked={user.analyticsEnabled}
                    onChange={analyticsEnabled => changeSettings({analyticsEnabled})}
                />
                <ListItem
                    icon="ban"
                    title={t('moderation:blocked.title')}
                    onPress={() => navigator.openDetail('BlockedMembers')}
                />
                <ListItem
                    icon="shield-check"
                    title={t('help:articles.privacy.title')}
                    onPress={() => navigator.openDetail('HelpArticle', {articleId: 'privacy'})}
                />
            </ListCard>
        </>
    );
}
