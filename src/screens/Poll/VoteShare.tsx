import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {PollOptionProps} from '../../components/poll/PollProps';
import {countVoters} from '../../entities/poll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';

const BAR_WIDTH = 88;
/** Keeps the bars of all options aligned. */
const MIN_COUNT_WIDTH = 56;

/** The option's vote count, with a bar for its fraction of all voters. */
export function VoteShare({poll, option}: PollOptionProps): ReactElement {
    const {t} = useTranslation('poll');
    const isNarrow = useIsNarrowLayout();
    const hasVoted = option.voterIds.includes(useCurrentUser().id);
    const count = option.voterIds.length;
    return (
        <Row>
            {!isNarrow && (
                <Stack minWidth={BAR_WIDTH}>
                    <ProgressBar
                        label={t('option.share', {restaurant: option.restaurant.name})}
                        progress={count / countVoters(poll)}
                        color={hasVoted ? 'accent' : 'borderStrong'}
                    />
                </Stack>
            )}
            <Stack minWidth={MIN_COUNT_WIDTH} align="flex-end">
                <AppText variant="label" color={hasVoted ? 'accentText' : 'textSecondary'}>
                    {t('option.votes', {count})}
                </AppText>
            </Stack>
        </Row>
    );
}
