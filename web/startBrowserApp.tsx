import './configureZod';
import './fonts.css';
import './page.css';

import {createRoot} from 'react-dom/client';

import {subscribeToSelector} from '../src/navigation/subscribeToSelector';
import {startLinkHandling} from '../src/navigation/startLinkHandling';
import {AppProviders} from '../src/navigation/views/AppProviders';
import {RootView} from '../src/navigation/views/RootView';
import type {PlatformAdapters} from '../src/platform/PlatformAdapters';
import {openLink} from '../src/services/links/openLink';
import {createAppStore} from '../src/store/createAppStore';
import {selectMembershipKey, selectRootName} from '../src/store/selectors';
import {confirmUnloadWithUnsentEntries} from './confirmUnloadWithUnsentEntries';
import {closeAllDetails, showLinkTarget} from './navigation/browserCommands';
import {showRoot, startHistory} from './navigation/browserHistory';
import {BrowserShell} from './navigation/BrowserShell';
import {pressControlOnSpace} from './pressControlOnSpace';

export function startBrowserApp(adapters: PlatformAdapters): void {
    const container = document.getElementById('root');
    if (!container) {
        throw new Error('The document has no element with id "root".');
    }
    const store = createAppStore(adapters);

    document.addEventListener('keydown', pressControlOnSpace);
    confirmUnloadWithUnsentEntries(store);
    startHistory();
    showRoot(selectRootName(store.getState()));
    // First, so that the group which arrives with the main root does not close the details restored after a reload.
    subscribeToSelector(store, selectMembershipKey, closeAllDetails);
    subscribeToSelector(store, selectRootName, showRoot);
    startLinkHandling(store, showLinkTarget);
    // After a reload the history entry holds the open screens, which say more than the URL.
    if (window.history.state === null) {
        openLink(window.location.href);
    }

    createRoot(container).render(
        <AppProviders store={store} adapters={adapters}>
            <RootView>
                <BrowserShell />
            </RootView>
        </AppProviders>,
    );
}
