import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {AvatarStack} from '../../../components/AvatarStack';
import {Touchable} from '../../../components/buttons/Touchable';
import {SelectionMark} from '../../../components/controls/SelectionMark';
import {UnsentLabel} from '../../../components/feedback/UnsentLabel';
import {Icon} from '../../../components/Icon';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {useVolunteerText} from '../../../components/poll/useVolunteerText';
import {useVote} from '../../../components/poll/useVote';
import {useVoters} from '../../../components/poll/useVoters';
import type {Poll, PollOption, UserSummary} from '../../../definitions/api';
import {needsVolunteer} from '../../../entities/poll';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {getTileStyle} from '../../../styles/getTileStyle';
import {makeStyles} from '../../../styles/makeStyles';
import {useAppTheme} from '../../../styles/useAppTheme';

/** Without `today` and `poll`, which change with every vote, so that a vote renders only the rows that it changes. */
interface PollOptionRowProps {
    groupId: string;
    members: UserSummary[];
    voteMode: Poll['voteMode'];
    option: PollOption;
}

/** The whole row adds or removes the vote. */
function PollOptionRowContent({groupId, members, voteMode, option}: PollOptionRowProps): ReactElement {
    const {t} = useTranslation('poll');
    const styles = useStyles();
    const isNarrow = useIsNarrowLayout();
    // The retro heading font fits only 11 characters beside the tile and the button.
    const nameVariant = useAppTheme().isPixelated ? 'bodyStrong' : 'heading';
    const {users: voters} = useVoters(option, members, 'open');
    const volunteerText = useVolunteerText(option, members);
    const {hasVoted, isUnsent, toggleProps} = useVote(groupId, option, volunteerText);
    const hasWarning = needsVolunteer(option);
    return (
        <Touchable {...toggleProps} style={styles.toggle}>
            <Row gap="md" padding="md">
                <CuisineTile cuisine={option.restaurant.cuisine} size={isNarrow ? 'md' : 'lg'} />
                <Stack grow gap="xxs">
                    <AppText variant={nameVariant} numberOfLines={3}>
                        {option.restaurant.name}
                    </AppText>
                    <AppText
                        variant={hasWarning ? 'label' : 'secondary'}
                        color={hasWarning ? 'warning' : 'textSecondary'}>
                        {voters.length > 0 || option.volunteerId ? volunteerText : t('option.noVotes.open')}
                    </AppText>
                    {voters.length > 0 && (
                        <Row wrap style={styles.voters}>
                            <AvatarStack people={voters} />
                            <AppText variant="label">{t('option.votes', {count: voters.length})}</AppText>
                        </Row>
                    )}
                    {isUnsent && <UnsentLabel />}
                </Stack>
                {isNarrow ? (
                    <SelectionMark shape={voteMode === 'single' ? 'radio' : 'checkbox'} checked={hasVoted} />
                ) : (
                    <VoteLabel hasVoted={hasVoted} />
                )}
            </Row>
        </Touchable>
    );
}

export const PollOptionRow = memo(PollOptionRowContent);

function VoteLabel({hasVoted}: {hasVoted: boolean}): ReactElement {
    const {t} = useTranslation('poll');
    const styles = useStyles();
    return (
        <Row gap="xs" justify="center" style={[styles.label, hasVoted && styles.votedLabel]}>
            {hasVoted && <Icon name="check" size="sm" color="accentText" />}
            <AppText variant="label" color={hasVoted ? 'accentText' : 'textPrimary'}>
                {t(hasVoted ? 'option.voted' : 'option.vote')}
            </AppText>
        </Row>
    );
}

const VOTE_LABEL_WIDTH = 84;

const useStyles = makeStyles(theme => ({
    // The card clips its rows, so the keyboard focus ring is drawn inside.
    toggle: {outlineOffset: -theme.spacing.xs},
    voters: {marginTop: theme.spacing.xxs, rowGap: theme.spacing.xxs},
    label: {
        ...getTileStyle(theme, 'md'),
        minWidth: VOTE_LABEL_WIDTH,
        minHeight: theme.sizes.buttonCompact,
        paddingHorizontal: theme.spacing.sm,
        backgroundColor: theme.colors.surfaceMuted,
    },
    votedLabel: {
        borderWidth: theme.borderWidths.selected,
        borderColor: theme.colors.accentText,
        backgroundColor: theme.colors.accentSoft,
    },
}));
