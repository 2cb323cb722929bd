import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Countdown} from '../../../components/Countdown';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {OptOutRow} from '../../../components/optOut/OptOutRow';
import {PollEndedState} from '../../../components/poll/PollEndedState';
import type {PollProps} from '../../../components/poll/PollProps';
import {useHasPassed} from '../../../hooks/useDeadline';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {ParticipationCard} from './ParticipationCard';
import {PollOptionRow} from './PollOptionRow';

const MIN_TITLE_WIDTH = 140;

export function PollSection({today, poll}: PollProps): ReactElement {
    const {t} = useTranslation(['today', 'poll']);
    const {formatTime} = useFormatters();
    const navigator = useNavigator();
    const hasEnded = useHasPassed(poll.deadline);
    const isEmpty = poll.options.length === 0;
    if (hasEnded) {
        return <PollEndedState />;
    }
    return (
        <>
            <PollHeading deadline={poll.deadline} />
            <ListCard>
                {isEmpty && (
                    <EmptyState
                        compact
                        illustration="noRestaurants"
                        title={t('poll:empty.title')}
                        message={t('poll:empty.message')}
                    />
                )}
                {poll.options.map(option => (
                    <PollOptionRow
                        key={option.id}
                        groupId={today.groupId}
                        members={today.members}
                        voteMode={poll.voteMode}
                        option={option}
                    />
                ))}
                <ListItem
                    title={t('poll.open')}
                    titleColor="accentText"
                    value={t('poll:closesAt', {time: formatTime(poll.deadline)})}
                    onPress={() => navigator.openDetail('Poll')}
                />
            </ListCard>
            {!isEmpty && <ParticipationCard today={today} poll={poll} />}
            <OptOutRow />
        </>
    );
}

function PollHeading({deadline}: {deadline: string}): ReactElement {
    const {t} = useTranslation('today');
    const {fontScale} = useWindowDimensions();
    const isNarrow = useIsNarrowLayout();
    return (
        <Row wrap gap="lg">
            <Stack grow minWidth={MIN_TITLE_WIDTH * fontScale}>
                <AppText role="heading" variant={isNarrow ? 'title' : 'display'}>
                    {t('poll.title')}
                </AppText>
            </Stack>
            <Countdown large deadline={deadline} caption={t('poll.countdownCaption')} />
        </Row>
    );
}
