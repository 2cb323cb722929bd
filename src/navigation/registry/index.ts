import type {ScreenParams} from '../../definitions/screenParams';
import {authScreens} from './auth';
import {groupScreens} from './group';
import {joinScreens} from './join';
import {ledgerScreens} from './ledger';
import {orderScreens} from './order';
import {pollScreens} from './poll';
import {profileScreens} from './profile';
import {restaurantsScreens} from './restaurants';
import {settlementScreens} from './settlement';
import {todayScreens} from './today';
import type {ScreenRegistry} from './ScreenRegistry';

export const screenRegistry: ScreenRegistry<ScreenParams> = {
    ...authScreens,
    ...groupScreens,
    ...joinScreens,
    ...ledgerScreens,
    ...orderScreens,
    ...pollScreens,
    ...profileScreens,
    ...restaurantsScreens,
    ...settlementScreens,
    ...todayScreens,
};
