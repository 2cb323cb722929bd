import type {JoinScreenParams} from '../../definitions/screenParams/join';
import {AddGroupScreen} from '../../screens/Join/AddGroupScreen';
import {CreateGroupScreen} from '../../screens/Join/CreateGroupScreen';
import {InviteConfirmationScreen} from '../../screens/Join/InviteConfirmationScreen';
import {JoinRequestScreen} from '../../screens/Join/JoinRequestScreen';
import {JoinScreen} from '../../screens/Join/JoinScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const joinScreens: ScreenRegistry<JoinScreenParams> = {
    Join: {getComponent: () => JoinScreen},
    AddGroup: {getComponent: () => AddGroupScreen},
    CreateGroup: {getComponent: () => CreateGroupScreen},
    JoinRequest: {getComponent: () => JoinRequestScreen},
    InviteConfirmation: {getComponent: () => InviteConfirmationScreen},
};
