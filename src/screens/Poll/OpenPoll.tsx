import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CompactButton} from '../../components/buttons/CompactButton';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {Countdown} from '../../components/Countdown';
import {EmptyState} from '../../components/feedback/EmptyState';
import {OutboxBanners} from '../../components/feedback/OutboxBanners';
import type {FooterProps} from '../../components/layout/BottomActionBar';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {OptInFooter} from '../../components/optOut/OptInFooter';
import {OptOutRow} from '../../components/optOut/OptOutRow';
import {ParticipationCard} from '../../components/poll/ParticipationCard';
import {PollEndedState} from '../../components/poll/PollEndedState';
import type {PollProps} from '../../components/poll/PollProps';
import {usePollAction} from '../../components/poll/usePollAction';
import type {Today} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {hasOptedOut} from '../../entities/orderMember';
import {getPollStep} from '../../entities/poll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useHasPassed} from '../../hooks/useDeadline';
import {PollOptionCard} from './PollOptionCard';

const MAX_UNANSWERED_NAME_COUNT = 40;

export function OpenPoll({query, ...props}: PollProps & {query: QueryState<Today>}): ReactElement {
    const {deadline} = props.poll;
    const hasEnded = useHasPassed(deadline);
    const footerProps = useFooterProps(props);
    return (
        <Screen {...(!hasEnded && footerProps)} onRefresh={query.refetch}>
            <OutboxBanners deadline={hasEnded ? undefined : deadline} error={query.error} />
            {hasEnded ? <PollEndedState /> : <VotingContent {...props} />}
        </Screen>
    );
}

function useFooterProps({today, poll}: PollProps): FooterProps {
    const {t} = useTranslation('poll');
    const userId = useCurrentUser().id;
    const step = getPollStep(today, poll, userId);
    const action = usePollAction({today, poll}, step);
    if (hasOptedOut(today, userId)) {
        return {footer: <OptInFooter today={today} />};
    }
    return step.type === 'vote' ? {footerHint: t(`hint.${poll.voteMode}`)} : {footer: <PrimaryButton {...action} />};
}

function VotingContent({today, poll}: PollProps): ReactElement {
    const {t} = useTranslation('poll');
    const addOptionAction = usePollAction({today, poll}, {type: 'addOption'});
    return (
        <>
            <Row wrap justify="space-between">
                <AppText role="heading" variant="title">
                    {t(`heading.${poll.voteMode}`)}
                </AppText>
                <Countdown deadline={poll.deadline} />
            </Row>
            {poll.options.map(option => (
                <PollOptionCard key={option.id} today={today} poll={poll} option={option} />
            ))}
            {poll.options.length > 0 ? (
                <CompactButton {...addOptionAction} />
            ) : (
                <EmptyState illustration="noRestaurants" title={t('empty.title')} message={t('empty.message')} />
            )}
            <OptOutRow today={today} />
            {poll.options.length > 0 && (
                <ParticipationCard today={today} poll={poll} maxNameCount={MAX_UNANSWERED_NAME_COUNT} />
            )}
        </>
    );
}
