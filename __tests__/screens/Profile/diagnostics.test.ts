import {waitFor} from '@testing-library/react-native';

import {advanceTimers, setAppState} from '../../../test/device';
import {pressButton, pressControl} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {renderProfile} from './renderProfile';

const SEND_TIMEOUT_MS = 5000;

describe('crash reports', () => {
    test.each([false, true])('follow their toggle, starting from %s', async crashReportsEnabled => {
        const {adapters} = await renderProfile({crashReportsEnabled});
        expect(adapters.crashReporter.isEnabled).toBe(crashReportsEnabled);
        await pressControl('switch', 'Crash reports');
        expect(adapters.crashReporter.isEnabled).toBe(!crashReportsEnabled);
    });

    test('are not disabled while the stored setting is being read', async () => {
        const app = await renderProfile({crashReportsEnabled: true});
        const setEnabled = jest.spyOn(app.adapters.crashReporter, 'setEnabled');
        await renderApp({...app, user: null});
        expect(setEnabled.mock.calls).toEqual([[true]]);
    });

    test('stop at sign-out', async () => {
        const {adapters} = await renderProfile({crashReportsEnabled: true});
        await pressButton('Sign out');
        await waitFor(() => expect(adapters.crashReporter.isEnabled).toBe(false));
    });
});

describe('usage statistics', () => {
    test('send only the name of an event', async () => {
        const {server} = await renderProfile({analyticsEnabled: true});
        await setAppState('active');
        await advanceTimers(SEND_TIMEOUT_MS);
        expect(server.getRequestBodies('POST /usage-events')).toEqual([{event: 'app_opened'}]);
    });

    test.each([false, true])(
        'drop an event if their toggle changes from %s before it is sent',
        async analyticsEnabled => {
            const {server} = await renderProfile({analyticsEnabled});
            await setAppState('active');
            await pressControl('switch', 'Usage statistics');
            await advanceTimers(SEND_TIMEOUT_MS);
            expect(server.getRequestBodies('POST /usage-events')).toEqual([]);
        },
    );
});
