import {fireEvent} from '@testing-library/react-native';

import {addLatency, advanceTimers, POLL_INTERVAL_MS, setNetworkConnected} from '../../../test/device';
import {expectTodayOf} from '../../../test/expectTodayOf';
import {buildGroup, buildGroupSummary, formerGroup, jonas, mia} from '../../../test/factories';
import {CLUB_ID, createJoinServer} from '../../../test/joinServer';
import {
    fillField,
    overlay,
    press,
    pressButton,
    pressControl,
    pressHardwareBack,
    pressOverlayButton,
    pressTopBarButton,
    TABLET_WIDTH,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {renderSettings, saveChanges, UPDATE_ROUTE} from './renderSettings';

const {inviteUrl} = buildGroup();

const findMultiVoteOption = () => visibleScreen.findByRole('radio', {name: 'Several'});

test('a member sees the settings without controls', async () => {
    await renderSettings({user: mia, group: {orderWeekdays: [2, 4]}});

    expect(visibleScreen.getByText('Tuesday and Thursday')).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('switch')).toBeNull();
    expect(visibleScreen.queryByRole('button', {name: /Save changes|Regenerate|Time zone|Edit name/})).toBeNull();
});

test('settings that fail to load can be retried', async () => {
    const server = new InMemoryServer();
    server.setRouteError('GET /groups/:groupId', 500, 'internal_error');
    await renderApp({server, link: '/group'});
    await visibleScreen.findByText('That didn’t load');
    server.setRoute('GET /groups/:groupId', () => server.state.group);

    await pressButton('Try again');

    expect(await visibleScreen.findByText('Votes each')).toBeOnTheScreen();
});

test('Today is requested once per poll interval', async () => {
    const {server} = await renderSettings();
    const countRequests = () => server.getRequestBodies('GET /groups/:groupId/today').length;
    const initialCount = countRequests();

    await advanceTimers(3 * POLL_INTERVAL_MS);

    expect(countRequests()).toBe(initialCount + 3);
});

test('an admin edits the name and the delivery address', async () => {
    await renderSettings();
    await pressTopBarButton('Edit name and address');

    await fillField('Group name', 'Büro/2');
    await fillField('Delivery address', 'Hafenstraße 4');
    await pressButton('Save');

    expect(await visibleScreen.findByText('Hafenstraße 4')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Büro/2')).toBeOnTheScreen();
});

test('the delivery address row opens the editor at that field', async () => {
    await renderSettings();

    await pressButton(/Delivery address/);

    expect(await visibleScreen.findByLabelText('Delivery address')).toHaveProp('autoFocus', true);
});

test('editing the delivery address does not send the name', async () => {
    const {server} = await renderSettings();
    await pressTopBarButton('Edit name and address');

    await fillField('Delivery address', 'Hafenstraße 4');
    await pressButton('Save');

    expect(server.getRequestBodies(UPDATE_ROUTE)).toEqual([{deliveryAddress: 'Hafenstraße 4'}]);
});

describe('unsaved changes', () => {
    async function changeVoteMode(windowWidth?: number) {
        const {server} = await renderSettings({windowWidth});
        await press(await findMultiVoteOption());
        return server;
    }

    test('are discarded after a confirmation', async () => {
        await changeVoteMode();

        await pressHardwareBack();
        await pressOverlayButton('Discard');
        await pressTopBarButton('Group settings');

        expect(await findMultiVoteOption()).not.toBeChecked();
    });

    test('survive a failed save', async () => {
        await setNetworkConnected(await changeVoteMode(), false);

        await pressButton('Save changes');

        expect(await visibleScreen.findByText(/This needs a connection/)).toBeOnTheScreen();
        expect(await findMultiVoteOption()).toBeChecked();
    });

    test('include an edit made during a save', async () => {
        addLatency(await changeVoteMode());
        await pressButton('Save changes');

        await pressControl('checkbox', 'Friday');
        await overlay.findByText('Changes saved');

        expect(visibleScreen.getByRole('checkbox', {name: 'Friday'})).toBeChecked();
    });

    test('are merged with another admin’s change', async () => {
        const server = await changeVoteMode();

        server.state.group.orderWindowMinutes = 45;
        server.updateToday({});
        await advanceTimers(POLL_INTERVAL_MS);

        expect(await visibleScreen.findByText('45 min')).toBeOnTheScreen();
        expect(await saveChanges(server)).toEqual({voteMode: 'multi'});
    });

    test('on a tablet make the group switcher ask first', async () => {
        const server = await changeVoteMode(TABLET_WIDTH);
        server.setRoute('GET /groups', () => [
            buildGroupSummary({role: 'admin'}),
            buildGroupSummary({id: CLUB_ID, name: 'Friday club'}),
        ]);

        await pressButton('Switch group');
        await pressControl('radio', 'Friday club');

        expect(await overlay.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('domain discovery', () => {
    const getDiscoverySwitch = () => visibleScreen.getByRole('switch', {name: 'Find by e-mail domain'});

    test('is enabled for the admin’s own domain', async () => {
        const {server} = await renderSettings();

        await press(getDiscoverySwitch());

        expect(await saveChanges(server)).toEqual({domainDiscovery: true, domain: 'studionord.example'});
    });

    test('is unavailable on a public mail provider', async () => {
        await renderSettings({user: {...jonas, companyDomain: null}});

        expect(getDiscoverySwitch()).toBeDisabled();
        expect(visibleScreen.getByText(/This needs a work address/)).toBeOnTheScreen();
    });

    test.each([
        ['notstudionord.example', 'You can only use the domain of your own e-mail address.'],
        [' ', 'Fill this in'],
    ])('refuses the domain "%s" with the reason', async (domain, expectedError) => {
        const {server} = await renderSettings({group: {domainDiscovery: true, domain: 'studionord.example'}});
        server.setRouteError(UPDATE_ROUTE, 422, 'domain_mismatch');

        await fillField('E-mail domain', domain);
        await pressButton('Save changes');

        expect(await visibleScreen.findByText(expectedError)).toBeOnTheScreen();
    });
});

describe('the invite link', () => {
    async function openInvite(user = mia) {
        const app = await renderSettings({user});
        await pressButton('Invite colleagues');
        await visibleScreen.findByRole('img', {name: 'QR code to join Studio Nord'});
        return app;
    }

    test('is shared in a message', async () => {
        const {adapters} = await openInvite();

        await pressButton('Share invite link');

        expect(adapters.sharing.texts).toEqual([`Join Studio Nord on Noonish and order lunch with us: ${inviteUrl}`]);
    });

    test('is copied by itself', async () => {
        const {adapters} = await openInvite();

        await pressButton('Copy link');

        expect(adapters.clipboard.text).toBe(inviteUrl);
    });

    test('is regenerated after a confirmation', async () => {
        const {server} = await openInvite(jonas);
        const newUrl = 'https://noonish.example/j/ffffffffffffffffffffffff';
        server.setRoute('POST /groups/:groupId/invite-token', () =>
            Object.assign(server.state.group, {inviteUrl: newUrl}),
        );

        await pressButton('Regenerate');
        await pressOverlayButton('Replace link');

        expect(await visibleScreen.findByText(newUrl)).toBeOnTheScreen();
    });
});

describe('leaving', () => {
    const LEAVE_ROUTE = 'DELETE /groups/:groupId/membership';

    async function leaveGroup(confirmLabel = 'Leave') {
        // `press` would wait for the row's handler, which waits for the dialog.
        fireEvent.press(await visibleScreen.findByRole('button', {name: 'Leave group'}));
        await pressOverlayButton(confirmLabel);
    }

    test('the only group leads to Join', async () => {
        const {server} = await renderSettings({user: mia});
        server.setRoute(LEAVE_ROUTE, () => server.setRoute('GET /groups', () => []));

        await leaveGroup();

        expect(await visibleScreen.findByText('Got an invite link?')).toBeOnTheScreen();
    });

    test('one of two groups leads to the other’s Today', async () => {
        await renderApp({
            ...createJoinServer({studioStatus: 'active', clubStatus: 'active'}),
            link: `/group?groupId=${CLUB_ID}`,
        });

        await leaveGroup();

        await expectTodayOf('Studio Nord');
    });

    test('with open amounts closes the settings and keeps the tabs', async () => {
        const {server} = await renderSettings({user: mia});
        server.setRoute(LEAVE_ROUTE, () => server.setRoute('GET /groups', () => [formerGroup]));

        await leaveGroup();

        await expectTodayOf('Studio Nord');
    });

    test('as the only admin leads to the members to choose another', async () => {
        await renderSettings();

        await leaveGroup('Choose an admin');

        expect(await topBar.findByText('Members')).toBeOnTheScreen();
    });

    test('shows the reason for a refusal', async () => {
        const {server} = await renderSettings({user: mia});
        server.setRouteError(LEAVE_ROUTE, 409, 'last_admin');

        await leaveGroup();

        expect(await overlay.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
    });
});
