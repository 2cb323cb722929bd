import {getTimeZone} from 'react-native-localize';

import {setNetworkConnected} from '../../../test/device';
import {expectTodayOf} from '../../../test/expectTodayOf';
import {mia} from '../../../test/factories';
import {createJoinServer} from '../../../test/joinServer';
import {fillField, pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

async function enterGroupName(name: string, user = mia) {
    const {server} = createJoinServer();
    server.state.users = [user];
    await renderApp({server});
    await pressButton('Create group');
    await fillField('Group name', name);
    return server;
}

test('a new group gets the device’s time zone and opens on Today', async () => {
    const server = await enterGroupName(' Friday club ');

    await pressButton('Create group');

    await expectTodayOf('Friday club');
    expect(server.getRequestBodies('POST /groups')).toEqual([
        {clientId: expect.any(String), name: 'Friday club', timezone: getTimeZone(), domainDiscovery: false},
    ]);
});

test('discovery is offered on a company domain', async () => {
    const server = await enterGroupName('Friday club');

    await pressControl('switch', 'Let colleagues find it');
    await pressButton('Create group');

    await expectTodayOf('Friday club');
    expect(server.getRequestBodies('POST /groups')).toMatchObject([{domainDiscovery: true}]);
});

test('discovery is not offered on a public mail provider', async () => {
    await enterGroupName('Friday club', {...mia, companyDomain: null});

    expect(visibleScreen.queryByRole('switch')).toBeNull();
});

test('a blank name is refused', async () => {
    await enterGroupName('  ');

    await pressButton('Create group');

    expect(await visibleScreen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a failed request keeps the name', async () => {
    await setNetworkConnected(await enterGroupName('Friday club'), false);

    await pressButton('Create group');

    expect(await visibleScreen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Group name')).toHaveDisplayValue('Friday club');
});
