import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadErrorBanner} from '../../../components/feedback/LoadErrorBanner';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {CardRow} from '../../../components/layout/CardRow';
import {ScreenList} from '../../../components/layout/ScreenList';
import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';
import {EntryRow} from './EntryRow';

interface EntryListProps {
    /** Limits the entries to those with one member. */
    counterpartId?: string;
    header: ReactElement;
    onRefresh: RefreshHandler;
}

/** The user's ledger entries, newest first, as the body of a `<Screen scroll={false}>`. */
export function EntryList({counterpartId, header, onRefresh}: EntryListProps): ReactElement {
    const {t} = useTranslation('ledger');
    const query = api.endpoints.listLedgerEntryPages.useInfiniteQuery({groupId: useCurrentGroup().id, counterpartId});
    const {currentData, error, hasNextPage, fetchNextPage, refetch} = query;
    const entries = useMemo(() => currentData?.pages.flatMap(page => page.entries) ?? [], [currentData]);
    const {getName} = useUserNames(useMemo(() => entries.map(({counterpart}) => counterpart), [entries]));

    function renderFooter(): ReactElement | null {
        if (error) {
            return <LoadErrorBanner error={error} refetch={query.isFetchNextPageError ? fetchNextPage : refetch} />;
        }
        if (!currentData || hasNextPage) {
            return <SkeletonRows count={currentData ? 1 : 4} leading="tile" />;
        }
        return entries.length > 0 ? null : (
            <EmptyState
                compact
                illustration="allSettled"
                title={t('entries.empty.title')}
                message={t('entries.empty.message')}
            />
        );
    }

    return (
        <ScreenList
            data={entries}
            keyExtractor={({id}) => String(id)}
            onRefresh={onRefresh}
            onEndReached={() => hasNextPage && fetchNextPage()}
            ListHeaderComponent={header}
            renderItem={({item, index}) => (
                <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
                    <EntryRow entry={item} name={getName(item.counterpart.id)} />
                </CardRow>
            )}
            ListFooterComponent={renderFooter()}
        />
    );
}
