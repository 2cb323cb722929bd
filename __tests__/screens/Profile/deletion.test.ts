import AsyncStorage from '@react-native-async-storage/async-storage';

import type {DeletionBlockers} from '../../../src/definitions/api';
import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildToday, GROUP_ID, jonas, mia} from '../../../test/factories';
import {
    overlay,
    pressButton,
    pressOverlayButton,
    pressTopBarButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {renderProfile} from './renderProfile';

const GROUP = {groupId: GROUP_ID, groupName: 'Studio Nord'};
const BALANCE = {
    ...GROUP,
    userId: jonas.id,
    displayName: jonas.displayName,
    amountCents: -850,
    hasUnconfirmedPayment: false,
};

function addDeletionRoutes(server: InMemoryServer, blockers: Partial<DeletionBlockers> = {}) {
    server.setRoute('GET /me/deletion-blockers', () => ({balances: [], orders: [], ...blockers}));
    server.setRoute('DELETE /me', () => {
        server.state.users = [];
    });
}

async function openDeletion(blockers?: Partial<DeletionBlockers>) {
    const {server} = await renderProfile();
    addDeletionRoutes(server, blockers);
    await pressButton('Delete account');
    return server;
}

async function answerConfirmation(name: string) {
    await pressButton('Delete my account');
    await pressOverlayButton(name);
}

test('an open balance refuses deletion with "Settle balances first"', async () => {
    await openDeletion({balances: [BALANCE]});
    expect(await visibleScreen.findByRole('heading', {name: 'Settle balances first'})).toBeOnTheScreen();
    expect(visibleScreen.getByText('€8.50')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
});

test('an unsettled order is listed and opens', async () => {
    const order = buildOrder({status: 'ordered'});
    const {id: orderId, date, status: orderStatus} = order;
    const server = await openDeletion({
        orders: [{...GROUP, orderId, date, orderStatus, restaurantName: 'Pizzeria Lucia', cuisine: 'pizza'}],
    });
    server.updateToday({orders: [order]});
    await pressButton(/Pizzeria Lucia/);
    expect(await topBar.findByText('Pizzeria Lucia')).toBeOnTheScreen();
});

test('deletion becomes available once the balance is settled', async () => {
    const server = await openDeletion({balances: [BALANCE]});
    await visibleScreen.findByText('Settle balances first');
    addDeletionRoutes(server);
    await advanceTimers(5000);
    expect(visibleScreen.getByRole('button', {name: 'Delete my account'})).toBeEnabled();
});

test('cancelling the confirmation deletes nothing', async () => {
    const server = await openDeletion();
    await answerConfirmation('Cancel');
    expect(server.getRequestBodies('DELETE /me')).toEqual([]);
});

test('deleting leaves nothing of the account in the device storage', async () => {
    await openDeletion();
    await answerConfirmation('Delete for good');
    await overlay.findByText('Your account has been deleted');
    await advanceTimers(100);
    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect([mia.id, mia.email, mia.displayName].filter(value => storedText.includes(value))).toEqual([]);
});

test('shows a refusal by the server', async () => {
    const server = await openDeletion();
    server.setRouteError('DELETE /me', 409, 'open_balances');
    await answerConfirmation('Delete for good');
    expect(await visibleScreen.findByText('Settle balances first')).toBeOnTheScreen();
});

test('needs a connection', async () => {
    await setNetworkConnected((await renderProfile()).server, false);
    await pressButton('Delete account');
    expect(await visibleScreen.findByText('You’re offline')).toBeOnTheScreen();
});

test('a user without a group can delete their account', async () => {
    const {server} = await renderApp({server: new InMemoryServer({today: buildToday({members: []})})});
    addDeletionRoutes(server);
    await pressTopBarButton('Profile');
    await pressButton('Delete account');
    await answerConfirmation('Delete for good');
    expect(await visibleScreen.findByRole('button', {name: 'Send me a code'})).toBeOnTheScreen();
});
