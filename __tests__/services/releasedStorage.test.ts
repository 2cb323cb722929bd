/** Storage as a release wrote it. A change of format needs a migration, not an edit of these values. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import {buildOrder, buildToday, GROUP_ID, mia} from '../../test/factories';
import {visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {InMemoryServer} from '../../test/server/InMemoryServer';
import {startStore} from '../../test/startStore';
import releasedStorage from './releases/1.0.0.json';

test('the storage of version 1.0.0 shows its sent and unsent items without a network', async () => {
    await AsyncStorage.multiSet(Object.entries(releasedStorage));
    const server = new InMemoryServer();
    server.isReachable = false;

    await renderApp({server, user: null});

    expect(await visibleScreen.findByText(/Margherita/)).toBeOnTheScreen();
    expect(visibleScreen.getByText(/Tiramisù/)).toBeOnTheScreen();
});

test('an item that version 1.0.0 left in the outbox is sent', async () => {
    const order = buildOrder();
    const entry = {
        clientId: '3f6c1b0e-8a54-4d0b-9a57-0c1d2e3f4a5b',
        userId: mia.id,
        op: {
            type: 'add_item',
            groupId: GROUP_ID,
            orderId: order.id,
            menuItemId: null,
            quantity: 2,
            note: null,
            customName: 'Soup',
            unitPriceCents: 450,
        },
        dish: {menuItemId: null, name: 'Soup', dishNumber: null, unitPriceCents: 450},
        delivery: {status: 'queued', attemptCount: 1},
    };
    const slice = {entries: JSON.stringify([entry]), _persist: '{"version":1,"rehydrated":true}'};
    await AsyncStorage.setItem('persist:outbox', JSON.stringify(slice));

    const {server} = await startStore({server: new InMemoryServer({today: buildToday({orders: [order]})})});

    expect(server.state.today.orders[0].items).toMatchObject([{id: entry.clientId, name: 'Soup', quantity: 2}]);
});
