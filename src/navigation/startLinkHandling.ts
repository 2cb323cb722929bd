import {setLinkHandler} from '../services/links/openLink';
import type {AppStore} from '../store/createAppStore';
import {selectRootName} from '../store/selectors';
import {selectGroup, setPendingInvite} from '../store/settingsSlice';
import {type LinkTarget, type ParsedLink, parseLink} from './links';
import {subscribeToSelector} from './subscribeToSelector';
import {confirmDiscard} from './unsavedChanges';

/**
 * Handles `openLink`. An invite waits for the stored state, which would overwrite it. Any other link waits for the main
 * root, selects its group and is passed to `showTarget`.
 */
export function startLinkHandling(store: AppStore, showTarget: (target: LinkTarget) => void): void {
    let pendingLink: ParsedLink | undefined;

    function applyLink(link: ParsedLink): void {
        if (link.type === 'invite') {
            store.dispatch(setPendingInvite(link.token));
            return;
        }
        if (link.groupId) {
            store.dispatch(selectGroup(link.groupId));
        }
        showTarget(link.target);
    }

    function openPendingLink(): void {
        const link = pendingLink;
        const rootName = selectRootName(store.getState());
        if (link && (link.type === 'invite' ? rootName !== 'loading' : rootName === 'main')) {
            pendingLink = undefined;
            confirmDiscard('all', () => applyLink(link));
        }
    }

    subscribeToSelector(store, selectRootName, openPendingLink);
    setLinkHandler(link => {
        pendingLink = parseLink(link) ?? pendingLink;
        openPendingLink();
    });
}
