import type {PollScreenParams} from '../../definitions/screenParams/poll';
import {AddPollOptionScreen} from '../../screens/Poll/AddPollOptionScreen';
import {ExtendPollSheet} from '../../screens/Poll/ExtendPollSheet';
import {PollScreen} from '../../screens/Poll/PollScreen';
import {StartPollSheet} from '../../screens/Poll/StartPollSheet';
import type {ScreenRegistry} from './ScreenRegistry';

export const pollScreens: ScreenRegistry<PollScreenParams> = {
    Poll: {getComponent: () => PollScreen, link: {path: '/poll', tab: 'Today'}},
    StartPoll: {getComponent: () => StartPollSheet},
    ExtendPoll: {getComponent: () => ExtendPollSheet},
    AddPollOption: {getComponent: () => AddPollOptionScreen},
};
