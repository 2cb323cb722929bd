import type {AppNavigator, OpenScreen} from '../definitions/AppNavigator';
import type {Route} from '../definitions/Route';
import {showDialog, showSnackbar} from './overlays';
import type {StackCommands} from './StackCommands';
import {confirmDiscard} from './unsavedChanges';

/** The void methods drop the promises of native commands, so that an effect can return their result. */
export function createNavigator(screenId: string, getCommands: () => StackCommands): AppNavigator {
    function bindCommand(commandName: 'push' | 'replace' | 'openDetail' | 'showModal' | 'showSheet'): OpenScreen {
        // `OpenScreen` has matched `params` to `name`, which TypeScript cannot carry over to the `Route` union.
        return (name, ...[params]) => {
            getCommands()[commandName]({name, params} as Route);
        };
    }

    return {
        push: bindCommand('push'),
        replace: bindCommand('replace'),
        openDetail: bindCommand('openDetail'),
        showModal: bindCommand('showModal'),
        showSheet: bindCommand('showSheet'),
        close: () => {
            getCommands().close();
        },
        requestClose: () => {
            confirmDiscard([screenId], getCommands().close);
        },
        closeModal: () => {
            getCommands().closeModal();
        },
        popToRoot: () => {
            getCommands().popToRoot();
        },
        selectTab: tabName => {
            getCommands().selectTab(tabName);
        },
        confirm: options => showDialog({type: 'confirm', ...options}),
        confirmDiscard: closeScreens => {
            confirmDiscard('all', closeScreens);
        },
        showActions: options => {
            showDialog({type: 'actions', ...options});
        },
        showSnackbar,
    };
}
