export type PollScreenParams = {
    Poll: undefined;
    StartPoll: undefined;
    ExtendPoll: {pollId: string; currentDeadline: string};
    AddPollOption: {pollId: string};
};
