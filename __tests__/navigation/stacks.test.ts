import {navigateFrom, openSample, renderSampleApp} from './renderSampleApp';
import {screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {pressBack, pressHardwareBack, pressTab, pressTopBarButton, visibleScreen} from '../../test/navigation';

test.each([
    ['auth', 'signIn'],
    ['displayName', 'displayName'],
    ['join', 'join'],
])('the %s root replaces the tabs', async (rootName, screenId) => {
    const {updateState} = await renderSampleApp();
    await updateState({rootName});
    expect(visibleScreen.getByText(`${screenId} is visible`)).toBeOnTheScreen();
    expect(screen.queryByText(/^today is/)).toBeNull();
});

describe('on the main root', () => {
    beforeEach(() => renderSampleApp());

    test('a tab mounts its screen when it is first selected', async () => {
        expect(screen.queryByText(/^ledger is/)).toBeNull();
        await pressTab('Ledger');
        expect(visibleScreen.getByText('ledger is visible')).toBeOnTheScreen();
        expect(screen.getByText('today is hidden')).toBeOnTheScreen();
    });

    test('a pushed screen hides the tabs and the screen below', async () => {
        await openSample('today', 'push', 'first');
        expect(visibleScreen.queryByText('Restaurants')).toBeNull();
        expect(screen.getByText('today is hidden')).toBeOnTheScreen();
    });

    test('a double tap pushes one screen', async () => {
        await navigateFrom('today', navigator => {
            navigator.push('Sample', {id: 'first'});
            navigator.push('Sample', {id: 'first'});
        });
        expect(screen.getAllByText(/^first is/)).toHaveLength(1);
    });

    test('Back skips a replaced screen', async () => {
        await openSample('today', 'push', 'first');
        await openSample('first', 'replace', 'second');
        expect(visibleScreen.getByText('second is visible')).toBeOnTheScreen();
        await pressBack();
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test('a modal has a Close button', async () => {
        await openSample('today', 'showModal', 'modal');
        await pressTopBarButton('Close');
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test('closeModal closes every screen of the modal', async () => {
        await openSample('today', 'showModal', 'modal');
        await openSample('modal', 'push', 'step');
        await navigateFrom('step', navigator => navigator.closeModal());
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test.each(['showModal', 'showSheet'])('openDetail closes a screen opened by %s', async methodName => {
        await openSample('today', methodName, 'task');
        await openSample('task', 'openDetail', 'detail');
        expect(visibleScreen.getByText('detail is visible')).toBeOnTheScreen();
        expect(screen.queryByText(/^task is/)).toBeNull();
    });

    test('push after close runs on the opener', async () => {
        await openSample('today', 'showModal', 'modal');
        await navigateFrom('modal', navigator => {
            navigator.close();
            navigator.push('Sample', {id: 'next'});
        });
        await pressBack();
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test('Android Back closes a sheet', async () => {
        await openSample('today', 'showSheet', 'sheet');
        await pressHardwareBack();
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test('popToRoot closes modals and pushed screens', async () => {
        await openSample('today', 'push', 'first');
        await openSample('first', 'showModal', 'modal');
        await navigateFrom('modal', navigator => navigator.popToRoot());
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });

    test('selectTab leaves the previous tab at its root', async () => {
        await openSample('today', 'push', 'first');
        await navigateFrom('first', navigator => navigator.selectTab('Ledger'));
        expect(visibleScreen.getByText('ledger is visible')).toBeOnTheScreen();
        await pressTab('Today');
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });
});

test('replace opens nothing if the user has already left the screen', async () => {
    await renderSampleApp();
    await openSample('today', 'push', 'first');
    await pressBack();
    jest.spyOn(Navigation, 'pop').mockRejectedValueOnce(new Error('Component not found'));
    await openSample('first', 'replace', 'second');
    expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
});
