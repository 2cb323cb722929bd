import {act} from '@testing-library/react-native';

import {refreshQueries} from '../../src/services/api/refreshQueries';
import {buildPoll, buildToday} from '../../test/factories';
import {createFakeAdapters} from '../../test/fakeAdapters';
import {overlay, pressControl, pressOverlayButton, pressTopBarButton, visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {InMemoryServer} from '../../test/server/InMemoryServer';

/** Join has a sign-out button, and is shown to a user without a group. */
async function openJoin(adapters = createFakeAdapters()) {
    const server = new InMemoryServer();
    server.setRoute('GET /groups', () => []);
    return renderApp({server, adapters});
}

test('signing out with an empty outbox does not ask', async () => {
    await openJoin();

    await pressTopBarButton('Sign out');

    expect(await visibleScreen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('signing out with an unsent entry asks first, and can be cancelled', async () => {
    const {server, store} = await renderApp({server: new InMemoryServer({today: buildToday({poll: buildPoll()})})});
    server.setRouteError('POST /outbox', 503, 'server_busy');
    await pressControl('switch', /Not joining/);
    server.setRoute('GET /groups', () => []);
    await act(() => store.dispatch(refreshQueries(['groups'])));

    await pressTopBarButton('Sign out');
    await overlay.findByText(/1 change hasn’t been sent yet/);
    await pressOverlayButton('Cancel');

    expect(server.getRequestBodies('POST /auth/logout')).toEqual([]);
});

test('a cookie session reports that signing out needs a connection', async () => {
    const {server} = await openJoin(createFakeAdapters({refreshTokenTransport: 'cookie'}));
    server.isReachable = false;

    await pressTopBarButton('Sign out');

    expect(await overlay.findByText(/This needs a connection/)).toBeOnTheScreen();
});
