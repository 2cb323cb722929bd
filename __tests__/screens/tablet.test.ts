import {themes} from '../../src/styles/themes';
import {setNetworkConnected} from '../../test/device';
import {buildOrder, buildOrderItem, buildShare, formerGroup, jonas} from '../../test/factories';
import {buildBalance} from '../../test/ledgerFactories';
import {setProfileRoute} from '../../test/ledgerServer';
import {pressButton, TABLET_WIDTH, visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {renderToday} from '../../test/renderToday';
import {InMemoryServer} from '../../test/server/InMemoryServer';

const {colors} = themes.light;
const settledOrder = buildOrder({status: 'settled', items: [buildOrderItem()], shares: [buildShare()]});
const balances = {balances: [buildBalance(jonas, -600)], paymentRequests: []};

function renderTablet(link, {order = settledOrder, ...serverState} = {}) {
    return renderToday({orders: [order]}, {windowWidth: TABLET_WIDTH, link, serverState: {balances, ...serverState}});
}

test.each(['/today', '/restaurants', '/ledger', '/profile'])('%s shows the offline banner once', async link => {
    const {server} = await renderTablet(link);

    await setNetworkConnected(server, false);

    expect(visibleScreen.getAllByText('You’re offline.')).toHaveLength(1);
});

test('a former member’s Today shows the offline banner for both columns', async () => {
    const server = new InMemoryServer();
    server.setRoute('GET /groups', () => [formerGroup]);
    await renderApp({server, windowWidth: TABLET_WIDTH});

    await setNetworkConnected(server, false);

    expect(visibleScreen.getAllByText('You’re offline.')).toHaveLength(1);
});

test('an unsent dish is reported once', async () => {
    const {server} = await renderTablet('/today', {order: buildOrder()});
    await visibleScreen.findByText('Margherita');
    await setNetworkConnected(server, false);

    await pressButton('Add Margherita');

    expect(visibleScreen.getAllByText('You’re offline. 1 change is not sent yet.')).toHaveLength(1);
});

test('a settled order beside Today offers the payment', async () => {
    await renderTablet('/today');

    expect(await visibleScreen.findByRole('button', {name: 'Pay Jonas €6.00'})).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('button', {name: 'View my share'})).toBeNull();
});

test('Today does not repeat the Pay button of My share', async () => {
    await renderTablet(`/orders/${settledOrder.id}/share`);
    await visibleScreen.findByText('You and Jonas');

    expect(visibleScreen.getAllByRole('button', {name: 'Pay Jonas €6.00'})).toHaveLength(1);
});

test('the Ledger does not repeat the Pay button of the creditor’s profile', async () => {
    const {server} = await renderTablet('/ledger');
    setProfileRoute(server, null);

    await pressButton(/Jonas Weber/);
    await visibleScreen.findByText('You owe Jonas');

    expect(visibleScreen.getAllByRole('button', {name: 'Pay Jonas €6.00'})).toHaveLength(1);
});

test('of two primary buttons, only the second column’s is filled', async () => {
    await renderTablet('/restaurants');

    expect(await visibleScreen.findByText('Start an order here')).toHaveStyle({color: colors.onAccent});
    expect(visibleScreen.getByText('Add restaurant')).toHaveStyle({color: colors.accentText});
});

test('the first column’s primary button is filled beside an empty second column', async () => {
    await renderTablet('/restaurants', {restaurants: []});

    expect(await visibleScreen.findByText('Add restaurant')).toHaveStyle({color: colors.onAccent});
});
