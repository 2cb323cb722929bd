import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {OutboxBanners} from '../../components/feedback/OutboxBanners';
import {IconLabel} from '../../components/IconLabel';
import {CardSection} from '../../components/layout/CardSection';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import type {PollOptionProps, PollProps} from '../../components/poll/PollProps';
import type {Today} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {findDefaultLunch} from '../../entities/lunch';
import {findOptionOrder, sortByVoteCount} from '../../entities/poll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {OptionHeader} from './OptionHeader';
import {useVoters} from '../../components/poll/useVoters';

export function ClosedPoll({today, poll, query}: PollProps & {query: QueryState<Today>}): ReactElement {
    const {t} = useTranslation(['poll', 'today']);
    const navigator = useNavigator();
    const orders = today.orders.filter(({pollId}) => pollId === poll.id);
    const orderId = findDefaultLunch({...today, orders}, useCurrentUser().id)?.id;
    const orderCount = orders.length;
    const summary = orderCount > 0 ? t('result.orders', {count: orderCount}) : t('result.noOrder');
    const footer = orderId ? (
        <PrimaryButton title={t('result.openOrder')} onPress={() => navigator.replace('Order', {orderId})} />
    ) : (
        <PrimaryButton title={t('today:startOrder')} onPress={() => navigator.showModal('StartOrder')} />
    );
    return (
        <Screen footer={footer} onRefresh={query.refetch}>
            <OutboxBanners error={query.error} />
            {poll.options.length === 0 ? (
                <EmptyState illustration="noLunch" title={t('result.title')} message={summary} />
            ) : (
                <Stack gap="xxs">
                    <AppText role="heading" variant="title">
                        {t('result.title')}
                    </AppText>
                    <AppText variant="secondary" color="textSecondary">
                        {summary}
                    </AppText>
                </Stack>
            )}
            {sortByVoteCount(poll.options).map(option => (
                <ResultCard key={option.id} today={today} poll={poll} option={option} />
            ))}
        </Screen>
    );
}

function ResultCard({today, poll, option}: PollOptionProps): ReactElement {
    const {t} = useTranslation(['poll', 'order']);
    const navigator = useNavigator();
    const voters = useVoters(option, today.members, poll.status);
    const order = findOptionOrder(today, poll, option);
    const count = option.voterIds.length;
    const countBadge = (
        <Stack>
            <Badge tone={order ? 'accent' : 'neutral'} text={t('option.votes', {count})} />
        </Stack>
    );
    return (
        <ListCard>
            <OptionHeader restaurant={option.restaurant} voters={voters} trailing={count > 0 && countBadge} />
            {order && (
                <ListItem
                    title={t('order:steps.viewOrder')}
                    titleColor="accentText"
                    value={t(`order:status.${order.status}`)}
                    onPress={() => navigator.push('Order', {orderId: order.id})}
                />
            )}
            {!order && count > 0 && (
                <CardSection>
                    <IconLabel icon="circle-dashed" text={t('result.dropped')} />
                </CardSection>
            )}
        </ListCard>
    );
}
