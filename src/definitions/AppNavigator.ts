import type {LucideIconName} from '@react-native-vector-icons/lucide/static';

import type {ParamsArgument, ScreenName, TabName} from './Route';

export type OpenScreen = <Name extends ScreenName>(name: Name, ...params: ParamsArgument<Name>) => void;

export interface ConfirmOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

export interface MenuAction {
    label: string;
    icon: LucideIconName;
    destructive?: boolean;
    onPress: () => void;
}

export interface ActionsOptions {
    title: string;
    actions: MenuAction[];
}

export interface SnackbarOptions {
    message: string;
    action?: {label: string; onPress: () => void};
}

export interface AppNavigator {
    /** Adds a screen to this screen's stack: the tab's, the modal's or the second column's. */
    push: OpenScreen;
    /** Puts a screen in this screen's place, so that Back skips this one. */
    replace: OpenScreen;
    /** From a tab root: pushes on a phone, fills the second column on a tablet. A modal or sheet closes first. */
    openDetail: OpenScreen;
    /** Opens a task in a stack of its own, with a Close button. */
    showModal: OpenScreen;
    /** Opens a screen that renders `BottomSheet`. A sheet closes when it opens any screen but another sheet. */
    showSheet: OpenScreen;
    /** Closes this screen without asking about unsaved changes. */
    close: () => void;
    /** Closes this screen as its Back button does: asks first if it has unsaved changes. */
    requestClose: () => void;
    /** Closes the modal that holds this screen, with all its screens. */
    closeModal: () => void;
    /** Closes everything above the root screen. */
    popToRoot: () => void;
    /** Closes everything above the tabs and shows the root of `tabName`. */
    selectTab: (tabName: TabName) => void;
    /** Resolves to false if the user cancels or dismisses the dialog. */
    confirm: (options: ConfirmOptions) => Promise<boolean>;
    /** Calls `closeScreens` at once, or after the user's confirmation if any screen has unsaved changes. */
    confirmDiscard: (closeScreens: () => void) => void;
    showActions: (options: ActionsOptions) => void;
    showSnackbar: (options: SnackbarOptions) => void;
}
