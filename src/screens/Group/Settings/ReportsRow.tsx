import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListItem} from '../../../components/layout/ListItem';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {useRefetchOnGroupChange} from '../useRefetchOnGroupChange';

export function ReportsRow(): ReactElement {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const query = api.endpoints.listReports.useQuery({groupId: useCurrentGroup().id});
    const count = query.currentData?.filter(report => report.resolution === null).length;
    useRefetchOnGroupChange(query);
    return (
        <ListItem
            title={t('reports.title')}
            trailing={count ? <Badge tone="warning" text={t('reports.openCount', {count})} /> : undefined}
            value={count === 0 ? t('reports.none') : undefined}
            onPress={() => navigator.push('Reports')}
        />
    );
}
