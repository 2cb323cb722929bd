import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import type {Order} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useIsScreenVisible} from '../../../hooks/useIsScreenVisible';
import {useOrderMessages} from '../../../hooks/useOrderMessages';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {markMessageRead} from '../../../store/settingsSlice';
import {MessageBubble} from './MessageBubble';
import {MessageComposer} from './MessageComposer';

/** The thread opens at its last message, and follows new ones unless the user has scrolled up. */
const SCROLL_BEHAVIOR = {startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3};

export function OrderMessagesScreen({orderId}: ScreenParams['OrderMessages']): ReactElement {
    const {t} = useTranslation('order');
    const query = useOrderQuery(orderId);
    useTopBar({title: t('messages.title'), subtitle: query.currentData?.restaurant.name});
    return (
        <QueryScreen query={query} skeleton={<SkeletonRows count={3} leading="avatar" />}>
            {order => <MessageThread order={order} error={query.error} />}
        </QueryScreen>
    );
}

function MessageThread({order, error}: {order: Order; error: unknown}): ReactElement {
    const {t} = useTranslation('order');
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();
    const {messages, unreadMessage} = useOrderMessages(order);

    useEffect(() => {
        if (isVisible && unreadMessage) {
            dispatch(markMessageRead(unreadMessage.id));
        }
    }, [dispatch, isVisible, unreadMessage]);

    return (
        <Screen scroll={messages.length === 0} footer={<MessageComposer orderId={order.id} />}>
            {messages.length === 0 ? (
                <>
                    <EmptyState
                        compact
                        illustration={order.restaurant.cuisine}
                        title={t('messages.empty.title')}
                        message={t('messages.empty.message')}
                    />
                    <ConnectionBanner error={error} />
                </>
            ) : (
                <ScreenList
                    data={messages}
                    keyExtractor={({id}) => id}
                    maintainVisibleContentPosition={SCROLL_BEHAVIOR}
                    ListFooterComponent={<ConnectionBanner error={error} />}
                    renderItem={({item, index}) => (
                        <MessageBubble
                            order={order}
                            message={item}
                            isContinuation={messages[index - 1]?.userId === item.userId}
                        />
                    )}
                />
            )}
        </Screen>
    );
}
