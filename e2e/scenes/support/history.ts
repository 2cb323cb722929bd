import type {Page} from '@playwright/test';

import type {Route, ScreenName, TabName} from '../../../src/definitions/Route';
import {createEntry, type StackEntry} from '../../../src/navigation/stackEntries';
import type {NavigationState} from '../../../web/navigation/navigationState';

const ROOT_SCREENS: ScreenName[] = [
    'SignIn',
    'DisplayName',
    'InviteConfirmation',
    'Join',
    'Today',
    'Restaurants',
    'Ledger',
    'Profile',
];
const MODAL_SCREENS: ScreenName[] = [
    'AddGroup',
    'AddPollOption',
    'Correction',
    'EmailChange',
    'GroupEditor',
    'MemberItemMenu',
    'Pay',
    'PaymentDetails',
    'Receipts',
    'RestaurantEditor',
    'StartOrder',
];
const SHEET_SCREENS: ScreenName[] = [
    'AddMemberItem',
    'AddOrderItem',
    'DataExport',
    'DebtReduction',
    'EditOrderItem',
    'ExtendPoll',
    'FixedRestaurant',
    'GroupInvite',
    'GroupSwitcher',
    'Language',
    'NameChange',
    'OrderDeadline',
    'OrderHandover',
    'OrderItemPrice',
    'OrderPickupTime',
    'OrderWindow',
    'QuietDays',
    'Report',
    'SkippedDates',
    'StartPoll',
    'Timezone',
];

function getPresentation({name}: Route, state: NavigationState): StackEntry['presentation'] {
    if (SHEET_SCREENS.includes(name)) {
        return 'sheet';
    }
    if (MODAL_SCREENS.includes(name)) {
        return 'modal';
    }
    return state.rootName === 'main' && state.layers.length === 0 ? 'detail' : 'push';
}

/**
 * Stores `routes`, from bottom to top, in the current history entry. The app opens them on the next reload or
 * `popstate` event, which also reaches the modals and sheets that have no link.
 */
export async function writeHistoryEntry(page: Page, tabName: TabName, routes: Route[]): Promise<void> {
    const rootName = await page.evaluate(() => window.history.state.state.rootName);
    const detailsByTab = {Today: [], Restaurants: [], Ledger: [], Profile: []};
    const state: NavigationState = {rootName, tabName, detailsByTab, layers: []};
    for (const route of routes.filter(({name}) => !ROOT_SCREENS.includes(name))) {
        const presentation = getPresentation(route, state);
        const entries = presentation === 'detail' ? state.detailsByTab[tabName] : state.layers;
        entries.push(createEntry(route, presentation));
    }
    const topScreenId = [...state.detailsByTab[tabName], ...state.layers].at(-1)?.id ?? tabName;
    const entryJson = JSON.stringify({state, screenIds: [topScreenId]});
    await page.evaluate(json => window.history.replaceState(JSON.parse(json), ''), entryJson);
}
