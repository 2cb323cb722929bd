import type {AppStore} from '../src/store/createAppStore';
import {selectUnsentEntries} from '../src/store/selectors';

/** The outbox is sent only while a tab is open, and the page cannot be loaded again without a connection. */
export function confirmUnloadWithUnsentEntries(store: AppStore): void {
    window.addEventListener('beforeunload', event => {
        if (selectUnsentEntries(store.getState()).length > 0) {
            event.preventDefault();
        }
    });
}
