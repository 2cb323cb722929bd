import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../components/buttons/CompactButton';
import {Touchable} from '../../components/buttons/Touchable';
import {SelectionMark} from '../../components/controls/SelectionMark';
import {IconLabel} from '../../components/IconLabel';
import {CardSection} from '../../components/layout/CardSection';
import {ListCard} from '../../components/layout/ListCard';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {PollOptionProps} from '../../components/poll/PollProps';
import {useAddVolunteer} from '../../components/poll/useAddVolunteer';
import {useVolunteerText} from '../../components/poll/useVolunteerText';
import {useVote} from '../../components/poll/useVote';
import {needsVolunteer} from '../../entities/poll';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {api} from '../../services/api/api';
import type {Tone} from '../../styles/colors';
import {makeStyles} from '../../styles/makeStyles';
import {OptionHeader} from './OptionHeader';
import {useVoters} from '../../components/poll/useVoters';
import {VoteShare} from './VoteShare';

const MIN_LABEL_WIDTH = 120;

export function PollOptionCard(props: PollOptionProps): ReactElement {
    const {today, poll, option} = props;
    const {t} = useTranslation('poll');
    const time = useFormatters().formatTime(poll.deadline);
    const styles = useStyles();
    const voters = useVoters(option, today.members, poll.status);
    const {hasVoted, isUnsent, toggleProps} = useVote(today.groupId, option, voters.text);
    const isVolunteer = option.volunteerId === useCurrentUser().id;
    const mark = <SelectionMark shape={poll.voteMode === 'single' ? 'radio' : 'checkbox'} checked={hasVoted} />;
    return (
        <ListCard selected={hasVoted}>
            <Touchable {...toggleProps} style={styles.toggle}>
                <OptionHeader restaurant={option.restaurant} voters={voters} isUnsent={isUnsent} trailing={mark} />
            </Touchable>
            <VolunteerStatusRow {...props} />
            {needsVolunteer(option) && (
                <DetailRow tone="warning" trailing={<VolunteerButton {...props} />}>
                    <IconLabel icon="triangle-alert" color="warning" text={t('volunteer.warning', {time})} />
                </DetailRow>
            )}
            {isVolunteer && (
                <DetailRow trailing={<WithdrawButton {...props} />}>
                    <IconLabel icon="clock" text={t('volunteer.ownHint', {time})} />
                </DetailRow>
            )}
        </ListCard>
    );
}

function VolunteerStatusRow(props: PollOptionProps): ReactElement {
    const {volunteerId, voterIds} = props.option;
    const text = useVolunteerText(props.option, props.today.members);
    if (volunteerId === null && voterIds.length === 0) {
        return (
            <DetailRow trailing={<VolunteerButton {...props} />}>
                <IconLabel icon="circle-dashed" text={text} />
            </DetailRow>
        );
    }
    return (
        <DetailRow trailing={<VoteShare {...props} />}>
            <IconLabel
                variant="label"
                icon={volunteerId ? 'circle-check' : 'circle-dashed'}
                color={volunteerId ? 'positive' : 'warning'}
                text={text}
            />
        </DetailRow>
    );
}

function VolunteerButton({option, ...pollProps}: PollOptionProps): ReactElement {
    const {t} = useTranslation('poll');
    const [addVolunteer, isPending] = useAddVolunteer(pollProps);
    return (
        <CompactButton
            variant={needsVolunteer(option) ? 'surface' : 'soft'}
            title={t('volunteer.add')}
            label={t('volunteer.addLabel', {restaurant: option.restaurant.name})}
            busy={isPending}
            onPress={() => addVolunteer(option)}
        />
    );
}

function WithdrawButton({option}: PollOptionProps): ReactElement {
    const {t} = useTranslation('poll');
    const [removeVolunteer, isPending] = useApiMutation(api.endpoints.removeVolunteer);
    return (
        <CompactButton
            title={t('volunteer.remove')}
            label={t('volunteer.removeLabel', {restaurant: option.restaurant.name})}
            busy={isPending}
            onPress={() => removeVolunteer({optionId: option.id})}
        />
    );
}

function DetailRow({tone, trailing, children}: {tone?: Tone; trailing: ReactNode; children: ReactNode}): ReactElement {
    const styles = useStyles();
    return (
        <CardSection tone={tone} justify="center" style={styles.detail}>
            <Row wrap>
                <Stack grow minWidth={MIN_LABEL_WIDTH}>
                    {children}
                </Stack>
                {trailing}
            </Row>
        </CardSection>
    );
}

const useStyles = makeStyles(({sizes, spacing}) => ({
    // The card clips its rows, so the keyboard focus ring is drawn inside.
    toggle: {outlineOffset: -spacing.xs},
    detail: {minHeight: sizes.touchTarget, paddingVertical: spacing.sm},
}));
