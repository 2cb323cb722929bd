import type {Poll, PollOption, Today} from '../../definitions/api';

export interface PollProps {
    today: Today;
    poll: Poll;
}

export interface PollOptionProps extends PollProps {
    option: PollOption;
}
