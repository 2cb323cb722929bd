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
import {Stack} from '../../components/layout/Stack';
import {OptInButton} from '../../components/optOut/OptInButton';
import {OptOutRow} from '../../components/optOut/OptOutRow';
import {PollEndedState} from '../../components/poll/PollEndedState';
import type {PollProps} from '../../components/poll/PollProps';
import {useParticipation} from '../../components/poll/useParticipation';
import {usePollAction} from '../../components/poll/usePollAction';
import type {Today} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {hasOptedOut} from '../../entities/orderMember';
import {getPollStep} from '../../entities/poll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useHasPassed} from '../../hooks/useDeadline';
import {NonVotersCard} from './NonVotersCard';
import {PollOptionCard} from './PollOptionCard';

const MIN_HEADING_WIDTH = 180;

export function OpenPoll({query, ...props}: PollProps & {query: QueryState<Today>}): ReactElement {
    const {deadline} = props.poll;
    const hasEnded = useHasPassed(deadline);
    const footerProps = useFooterProps(props);
    return (
        <Screen {...(!hasEnded && footerProps)} onRefresh={query.refetch}>
            <OutboxBanners deadline={deadline} error={query.error} />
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
        return {footer: <OptInButton today={today} />};
    }
    return step.type === 'vote' ? {footerHint: t(`hint.${poll.voteMode}`)} : {footer: <PrimaryButton {...action} />};
}

function VotingContent({today, poll}: PollProps): ReactElement {
    const {t} = useTranslation('poll');
    const {summary} = useParticipation({today, poll});
    const addOptionAction = usePollAction({today, poll}, {type: 'addOption'});
    return (
        <>
            <Row wrap>
                <Stack grow gap="xxs" minWidth={MIN_HEADING_WIDTH}>
                    <AppText role="heading" variant="title">
                        {t(`heading.${poll.voteMode}`)}
                    </AppText>
                    <AppText variant="secondary" color="textSecondary">
                        {summary}
                    </AppText>
                </Stack>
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
            <OptOutRow />
            {poll.options.length > 0 && <NonVotersCard today={today} poll={poll} />}
        </>
    );
}
