import {act} from '@testing-library/react-native';

import {advanceTimers, setAppState} from '../../../test/device';
import {GROUP_ID, mia} from '../../../test/factories';
import {createFakeAdapters} from '../../../test/fakeAdapters';
import {buildContent, publishFeed} from '../../../test/feedFactories';
import {pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

function renderWithPermission(permission) {
    const adapters = createFakeAdapters();
    adapters.notifications.permission = permission;
    return renderApp({adapters, link: '/profile'});
}

async function getSavedUser(server) {
    await advanceTimers(50);
    return server.state.users.find(({id}) => id === mia.id);
}

test('the matrix saves each kind separately for push and e-mail', async () => {
    const {server} = await renderWithPermission('granted');

    await pressControl('checkbox', 'Poll starts: push');
    await pressControl('checkbox', 'Poll starts: e-mail');

    const {pushKinds, emailKinds} = await getSavedUser(server);
    expect(pushKinds).toEqual(mia.pushKinds.filter(kind => kind !== 'poll_start'));
    expect(emailKinds).toEqual([...mia.emailKinds, 'poll_start']);
});

test('quiet days are saved and listed', async () => {
    const {server} = await renderWithPermission('granted');

    await pressButton(/Quiet days/);
    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Done');

    expect(await visibleScreen.findByText('Sat, Sun')).toBeOnTheScreen();
    expect((await getSavedUser(server)).quietWeekdays).toEqual([6, 7]);
});

test('the system asks for permission only after a press', async () => {
    const {adapters} = await renderWithPermission('undetermined');
    expect(adapters.notifications.permissionRequestCount).toBe(0);

    await pressButton('Turn on notifications');

    expect(adapters.notifications.permissionRequestCount).toBe(1);
    expect(visibleScreen.queryByText('Never miss lunch')).toBeNull();
});

test('a denied permission offers the system settings', async () => {
    const {adapters} = await renderWithPermission('denied');

    await pressButton('Open settings');

    expect(adapters.notifications.openSettingsCount).toBe(1);
});

test('the banner disappears on return from the system settings', async () => {
    const {adapters} = await renderWithPermission('denied');
    await visibleScreen.findByText('Notifications are blocked');
    adapters.notifications.permission = 'granted';

    await setAppState('active');
    await advanceTimers(50);

    expect(visibleScreen.queryByText('Notifications are blocked')).toBeNull();
});

test('a press on a notification opens its link', async () => {
    const app = await renderApp();
    const content = buildContent({data: {link: `/app/profile?groupId=${GROUP_ID}`}});
    await publishFeed(app, {notifications: [content]});

    await act(() => app.adapters.notifications.pressNotification(content.id));

    expect(await visibleScreen.findByRole('heading', {name: 'Notifications'})).toBeOnTheScreen();
});
