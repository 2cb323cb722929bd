import {activeDialog, closeDialog} from '../../src/navigation/overlays';
import {addUnsavedChanges, unsavedChanges} from '../../src/navigation/unsavedChanges';
import {createLayerCommands, rootCommands, showLinkTarget} from '../../web/navigation/browserCommands';
import {showRoot, startHistory} from '../../web/navigation/browserHistory';
import {createInitialState, navigationState} from '../../web/navigation/navigationState';

jest.mock('../../src/navigation/registry', () => require('../navigation/sampleScreens'));

const windowEvents = new EventTarget();

class FakeHistory {
    entries = [{state: null, url: '/app/'}];
    index = 0;

    get state() {
        return this.entries[this.index].state;
    }

    pushState(state, _title, url) {
        this.index += 1;
        this.entries.splice(this.index, Infinity, {state, url});
    }

    replaceState(state, _title, url) {
        this.entries[this.index] = {state, url};
    }

    go(offset) {
        queueMicrotask(() => {
            this.index += offset;
            windowEvents.dispatchEvent(new Event('popstate'));
        });
    }
}

const createRoute = id => ({name: 'Sample', params: {id}});
const getLayers = () => navigationState.getValue().layers;
const getLayerIds = () => getLayers().map(layer => layer.route.params.id);
const getBackStackUrls = () => window.history.entries.slice(0, window.history.index + 1).map(entry => entry.url);

async function runAndSettle(action) {
    action();
    await new Promise(resolve => setImmediate(resolve));
}

beforeAll(() => {
    window.addEventListener = windowEvents.addEventListener.bind(windowEvents);
    startHistory();
});

beforeEach(() => {
    window.history = new FakeHistory();
    unsavedChanges.setValue([]);
    navigationState.setValue(createInitialState('loading'));
});

test('closing a screen that was opened by its URL stays in the app', async () => {
    await runAndSettle(() => {
        showRoot('main');
        showLinkTarget({tabName: 'Ledger', detailRoute: createRoute('linked')});
    });
    await runAndSettle(rootCommands.popToRoot);
    expect(getBackStackUrls()).toEqual(['/app/ledger']);
});

describe('with an open modal', () => {
    beforeEach(async () => {
        await runAndSettle(() => showRoot('main'));
        await runAndSettle(() => rootCommands.showModal(createRoute('form')));
    });

    test('Back closes it and Forward reopens it', async () => {
        await runAndSettle(() => window.history.go(-1));
        expect(getLayerIds()).toEqual([]);
        await runAndSettle(() => window.history.go(1));
        expect(getLayerIds()).toEqual(['form']);
    });

    test('a reload restores it', () => {
        navigationState.setValue(createInitialState('loading'));
        showRoot('main');
        expect(getLayerIds()).toEqual(['form']);
    });

    test('closing it steps back in the history', async () => {
        await runAndSettle(createLayerCommands(getLayers()[0]).close);
        expect(getBackStackUrls()).toEqual(['/app/today']);
    });

    test('openDetail takes the place of its history entries', async () => {
        await runAndSettle(() => rootCommands.push(createRoute('step')));
        await runAndSettle(() => rootCommands.openDetail(createRoute('result')));
        expect(getBackStackUrls()).toEqual(['/app/today', '/app/samples/result']);
    });

    test('Back after sign-out stays on the sign-in screen', async () => {
        await runAndSettle(() => showRoot('auth'));
        await runAndSettle(() => window.history.go(-1));
        expect(navigationState.getValue()).toEqual(createInitialState('auth'));
    });

    describe('that has unsaved changes', () => {
        beforeEach(() => {
            addUnsavedChanges(getLayers()[0].id);
        });

        test.each([
            [false, ['/app/today', '/app/samples/form']],
            [true, ['/app/today']],
        ])('Back follows the answer %s to the discard question', async (isConfirmed, expectedUrls) => {
            await runAndSettle(() => window.history.go(-1));
            expect(activeDialog.getValue().options.title).toBe('Discard your changes?');
            await runAndSettle(() => closeDialog(isConfirmed));
            expect(getBackStackUrls()).toEqual(expectedUrls);
        });

        test('a reload asks first', () => {
            const event = new Event('beforeunload', {cancelable: true});
            windowEvents.dispatchEvent(event);
            expect(event.defaultPrevented).toBe(true);
        });
    });
});
