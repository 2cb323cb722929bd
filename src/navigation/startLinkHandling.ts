import {setLinkHandler} from '../services/links/openLink';
import type {AppStore} from '../store/createAppStore';
import {selectRootName} from '../store/selectors';
import {selectGroup, setPendingInvite} from '../store/settingsSlice';
import {type LinkTarget, parseLink} from './links';
import {subscribeToSelector} from './subscribeToSelector';
import {confirmDiscard} from './unsavedChanges';

/** Handles `openLink`. Calls `showTarget` once the main root is active and the link's group is selected. */
export function startLinkHandling(store: AppStore, showTarget: (target: LinkTarget) => void): void {
    let pendingLink: {target: LinkTarget; groupId?: string} | undefined;

    function openPendingLink(): void {
        if (!pendingLink || selectRootName(store.getState()) !== 'main') {
            return;
        }
        const {target, groupId} = pendingLink;
        pendingLink = undefined;
        confirmDiscard('all', () => {
            if (groupId) {
                store.dispatch(selectGroup(groupId));
            }
            showTarget(target);
        });
    }

    subscribeToSelector(store, selectRootName, openPendingLink);
    setLinkHandler(link => {
        const parsedLink = parseLink(link);
        if (parsedLink?.type === 'invite') {
            store.dispatch(setPendingInvite(parsedLink.token));
        } else if (parsedLink) {
            pendingLink = parsedLink;
            openPendingLink();
        }
    });
}
