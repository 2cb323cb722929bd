import type {GroupScreenParams} from '../../definitions/screenParams/group';
import {GroupEditorScreen} from '../../screens/Group/GroupEditorScreen';
import {GroupInviteScreen} from '../../screens/Group/GroupInviteScreen';
import {GroupSwitcherScreen} from '../../screens/Group/GroupSwitcherScreen';
import {MembersScreen} from '../../screens/Group/Members/MembersScreen';
import {FixedRestaurantScreen} from '../../screens/Group/Settings/FixedRestaurantScreen';
import {GroupSettingsScreen} from '../../screens/Group/Settings/GroupSettingsScreen';
import {OrderWindowScreen} from '../../screens/Group/Settings/OrderWindowScreen';
import {SkippedDatesScreen} from '../../screens/Group/Settings/SkippedDatesScreen';
import {TimezoneScreen} from '../../screens/Group/Settings/TimezoneScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const groupScreens: ScreenRegistry<GroupScreenParams> = {
    GroupSwitcher: {getComponent: () => GroupSwitcherScreen},
    GroupSettings: {getComponent: () => GroupSettingsScreen, link: {path: '/group', tab: 'Today'}},
    GroupEditor: {getComponent: () => GroupEditorScreen},
    GroupInvite: {getComponent: () => GroupInviteScreen},
    FixedRestaurant: {getComponent: () => FixedRestaurantScreen},
    OrderWindow: {getComponent: () => OrderWindowScreen},
    SkippedDates: {getComponent: () => SkippedDatesScreen},
    Timezone: {getComponent: () => TimezoneScreen},
    Members: {getComponent: () => MembersScreen, link: {path: '/members', tab: 'Today'}},
};
