import {screen} from '@testing-library/react-native';

import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildOrderItem, buildPoll, buildPollOption, jonas, mia} from '../../../test/factories';
import {pressButton, pressControl, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import {renderToday, sushiBar} from '../../../test/renderToday';

const poll = buildPoll({options: [buildPollOption({restaurant: sushiBar, voterIds: [mia.id], volunteerId: mia.id})]});
const items = [
    buildOrderItem({quantity: 2, note: 'Extra basil'}),
    buildOrderItem({menuItemId: null, name: 'Soup', unitPriceCents: 600}),
];
const lunchFields = {poll, orders: [buildOrder({items})]};
const restoredFields = {
    optedOutUserIds: [],
    poll,
    orders: [{items: items.map(item => ({...item, id: expect.any(String)}))}],
};

async function toggleOptOut() {
    await pressControl('switch', 'Not joining today');
    await advanceTimers(100);
}

test('one press removes votes, volunteering and items', async () => {
    const {server} = await renderToday(lunchFields);

    await toggleOptOut();

    expect(server.state.today).toMatchObject({
        optedOutUserIds: [mia.id],
        poll: {options: [{voterIds: [], volunteerId: null}]},
        orders: [{items: []}],
    });
});

test('Undo restores votes, volunteering and items', async () => {
    const {server} = await renderToday(lunchFields);
    await toggleOptOut();

    await pressOverlayButton('Undo');
    await advanceTimers(100);

    expect(server.state.today).toMatchObject(restoredFields);
});

test('Undo names the removed items, whose corrected prices the server restores', async () => {
    const {server} = await renderToday(lunchFields);
    await toggleOptOut();

    await pressOverlayButton('Undo');
    await advanceTimers(100);

    const removedItemIds = server.getRequestBodies('POST /outbox').flatMap(({op}) => op.removedItemId ?? []);
    expect(removedItemIds).toEqual(items.map(item => item.id));
});

test('an offline Undo is replayed after the opt-out', async () => {
    const {server} = await renderToday(lunchFields);
    await setNetworkConnected(server, false);
    await toggleOptOut();
    await pressOverlayButton('Undo');

    await setNetworkConnected(server, true);
    await advanceTimers(100);

    const operationTypes = server.getRequestBodies('POST /outbox').map(({op}) => op.type);
    expect(operationTypes.find(type => type !== 'remove_item')).toBe('set_opt_out');
    expect(server.state.today).toMatchObject(restoredFields);
});

test('an offline opt-out that is sent after the lock names the item that stays ordered', async () => {
    const order = buildOrder({items: [buildOrderItem({name: 'Soup'})]});
    const {server} = await renderToday({poll, orders: [order]});
    await setNetworkConnected(server, false);
    await toggleOptOut();
    server.updateOrder(order.id, {status: 'locked'});

    await setNetworkConnected(server, true);

    expect(await visibleScreen.findByText('Soup wasn’t removed.')).toBeOnTheScreen();
});

test('an opt-out that removes nothing offers no Undo', async () => {
    await renderToday({poll: buildPoll()});

    await toggleOptOut();

    expect(visibleScreen.getByRole('switch')).toBeChecked();
    expect(screen.queryByText('Undo')).toBeNull();
});

test('an opt-out keeps the selected order', async () => {
    await renderToday(lunchFields);

    await toggleOptOut();

    expect(visibleScreen.getByRole('radio', {name: 'Pizzeria Lucia'})).toBeChecked();
});

test('the pinned button ends an opt-out', async () => {
    const {server} = await renderToday({poll: buildPoll(), optedOutUserIds: [mia.id]});

    await pressButton('Join after all');
    await advanceTimers(100);

    expect(server.state.today.optedOutUserIds).toEqual([]);
});

test('an orderer who opts out is told that they still order', async () => {
    await renderToday({orders: [buildOrder()]}, {user: jonas});

    await toggleOptOut();

    expect(visibleScreen.getByText('You’re still the orderer')).toBeOnTheScreen();
});
