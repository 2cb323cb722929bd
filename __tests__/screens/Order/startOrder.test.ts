import {setNetworkConnected} from '../../../test/device';
import {buildOrder, mia, pizzeria} from '../../../test/factories';
import {fillField, pressButton, pressControl, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

const START_ROUTE = 'POST /groups/:groupId/orders';

async function openStartForm(restaurant = pizzeria) {
    const server = new InMemoryServer({restaurants: [restaurant]});
    server.setRoute(START_ROUTE, () => {
        const order = buildOrder({ordererId: mia.id});
        server.updateToday({orders: [order]});
        return order;
    });
    await renderApp({server});
    await pressButton(/Start an order/);
    await pressButton(/Pizzeria Lucia/);
    return server;
}

test('a delivery order with a deadline in 30 minutes is the default', async () => {
    const server = await openStartForm();

    await pressButton('Start order');

    expect(server.getRequestBodies(START_ROUTE)).toMatchObject([
        {restaurantId: pizzeria.id, mode: 'delivery', deadline: '2027-01-12T10:30:00.000Z'},
    ]);
    expect(await visibleScreen.findByRole('tab', {name: 'Menu'})).toBeSelected();
});

test('a pickup order takes a deadline and a pickup time', async () => {
    const server = await openStartForm();
    await pressControl('radio', 'Pickup');
    await fillField('Order closes at', '11:40');
    await fillField('Pickup time', '12:15');

    await pressButton('Start order');

    expect(server.getRequestBodies(START_ROUTE)).toMatchObject([
        {mode: 'pickup', pickupTime: '12:15', deadline: '2027-01-12T10:40:00.000Z'},
    ]);
});

test('a deadline in the past is refused at its field', async () => {
    await openStartForm();

    await fillField('Order closes at', '10:59');

    expect(visibleScreen.getByText('Choose a time that is still ahead.')).toBeVisible();
    expect(visibleScreen.getByRole('button', {name: 'Start order'})).toBeDisabled();
});

test('a restaurant that is closed today gets a warning', async () => {
    await openStartForm({...pizzeria, closedWeekdays: [2]});

    expect(visibleScreen.getByText('Pizzeria Lucia is usually closed today.')).toBeVisible();
});

test('starting offline keeps the form and asks for a connection', async () => {
    await setNetworkConnected(await openStartForm(), false);

    await pressButton('Start order');

    expect(await visibleScreen.findByText(/This needs a connection/)).toBeVisible();
});
