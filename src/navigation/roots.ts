import type {TabName} from '../definitions/Route';
import type {BarIconName} from '../definitions/TopBar';
import type {selectRootName} from '../store/selectors';

export type RootName = ReturnType<typeof selectRootName>;

/** The first screen of each root that is a single stack. */
export const STACK_ROOT_ROUTES = {
    auth: {name: 'SignIn'},
    displayName: {name: 'DisplayName'},
    invite: {name: 'InviteConfirmation'},
    join: {name: 'Join'},
} as const;

export const TAB_NAMES: TabName[] = ['Today', 'Restaurants', 'Ledger', 'Profile'];

export const TAB_ICONS: Record<TabName, BarIconName> = {
    Today: 'utensils',
    Restaurants: 'store',
    Ledger: 'wallet',
    Profile: 'circle-user-round',
};
