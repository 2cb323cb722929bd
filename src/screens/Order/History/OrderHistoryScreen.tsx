import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadErrorBanner} from '../../../components/feedback/LoadErrorBanner';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import type {OrderHistoryItem} from '../../../definitions/api';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {OrderHistoryRow} from './OrderHistoryRow';

export function OrderHistoryScreen(): ReactElement {
    const {t} = useTranslation('order');
    const group = useCurrentGroup();
    const query = api.endpoints.listOrderPages.useInfiniteQuery({groupId: group.id});
    const {error, hasNextPage, isFetching, fetchNextPage, refetch} = query;
    useTopBar({title: t('history.title'), subtitle: group.name});

    const nextPageView = error ? (
        <LoadErrorBanner error={error} refetch={fetchNextPage} />
    ) : (
        <SkeletonRows count={2} leading="tile" />
    );

    function renderOrders(orders: OrderHistoryItem[]): ReactElement {
        if (orders.length === 0) {
            return (
                <Screen onRefresh={refetch}>
                    <EmptyState
                        illustration="noLunch"
                        title={t('history.empty.title')}
                        message={t('history.empty.message')}
                    />
                </Screen>
            );
        }
        return (
            <Screen scroll={false}>
                <ScreenList
                    data={orders}
                    keyExtractor={({id}) => id}
                    onRefresh={refetch}
                    onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
                    ListHeaderComponent={<ConnectionBanner error={error} />}
                    ListFooterComponent={hasNextPage ? nextPageView : null}
                    renderItem={({item, index}) => (
                        <OrderHistoryRow
                            order={item}
                            previousDate={orders[index - 1]?.date}
                            nextDate={orders[index + 1]?.date}
                        />
                    )}
                />
            </Screen>
        );
    }

    return (
        <QueryScreen query={query} skeleton={<SkeletonRows count={8} leading="tile" />}>
            {({pages}) => renderOrders(pages.flatMap(page => page.orders))}
        </QueryScreen>
    );
}
