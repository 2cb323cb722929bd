import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {Screen} from '../../components/layout/Screen';
import {ScreenList} from '../../components/layout/ScreenList';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Stack} from '../../components/layout/Stack';
import type {Report} from '../../definitions/api';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {usePolling} from '../../hooks/usePolling';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {makeStyles} from '../../styles/makeStyles';
import {ReportCard} from './ReportCard';

export function ReportsScreen(): ReactElement {
    const {t} = useTranslation('moderation');
    const group = useCurrentGroup();
    useTopBar({title: t('reports.title'), subtitle: group.name});
    if (group.role === 'admin') {
        return <ReportList groupId={group.id} />;
    }
    return (
        <Screen>
            <EmptyState
                illustration="pendingApproval"
                title={t('reports.adminsOnly.title')}
                message={t('reports.adminsOnly.message')}
            />
        </Screen>
    );
}

function ReportList({groupId}: {groupId: string}): ReactElement {
    const {t} = useTranslation('moderation');
    const query = api.endpoints.listReports.useQuery({groupId});
    usePolling(query);
    if (query.currentData?.length === 0) {
        return (
            <Screen onRefresh={query.refetch}>
                <ConnectionBanner error={query.error} />
                <EmptyState
                    illustration="noLunch"
                    title={t('reports.empty.title')}
                    message={t('reports.empty.message')}
                />
            </Screen>
        );
    }
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={3} />}>
            {reports => (
                <Screen scroll={false}>
                    <ScreenList
                        data={reports}
                        keyExtractor={({id}) => id}
                        renderItem={({item, index}) => <ReportRow report={item} previousReport={reports[index - 1]} />}
                        ListHeaderComponent={<ConnectionBanner error={query.error} />}
                        onRefresh={query.refetch}
                    />
                </Screen>
            )}
        </QueryScreen>
    );
}

function getSection({resolution}: Report): 'open' | 'resolved' {
    return resolution ? 'resolved' : 'open';
}

function ReportRow({report, previousReport}: {report: Report; previousReport?: Report}): ReactElement {
    const {t} = useTranslation('moderation');
    const styles = useStyles();
    const section = getSection(report);
    const isFirstOfSection = !previousReport || getSection(previousReport) !== section;
    return (
        <Stack style={styles.row}>
            {isFirstOfSection && (
                <SectionHeader title={t(`reports.${section}`)} trailing={report.resolution && t('reports.retention')} />
            )}
            <ReportCard report={report} />
        </Stack>
    );
}

const useStyles = makeStyles(({spacing}) => ({row: {paddingBottom: spacing.cardGap}}));
