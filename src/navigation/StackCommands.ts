import type {Route, TabName} from '../definitions/Route';

/** The part of `AppNavigator` that depends on the platform and on the container of the screen. */
export interface StackCommands {
    push: (route: Route) => void;
    replace: (route: Route) => void;
    openDetail: (route: Route) => void;
    showModal: (route: Route) => void;
    showSheet: (route: Route) => void;
    close: () => void;
    closeModal: () => void;
    popToRoot: () => void;
    selectTab: (tabName: TabName) => void;
}

/** How a screen above a root screen was opened. */
export type Presentation = 'push' | 'detail' | 'modal' | 'sheet';

/** What a sheet does in place of having a stack: `closeThen` closes it, and its opener runs the command. */
export function createSheetCommands(
    opener: StackCommands,
    closeThen: (command: () => void) => void,
): Pick<StackCommands, 'push' | 'replace' | 'showModal'> {
    return {
        push: route => closeThen(() => opener.push(route)),
        replace: route => closeThen(() => opener.showSheet(route)),
        showModal: route => closeThen(() => opener.showModal(route)),
    };
}
