import {buildOrder, buildOrderItem, jonas, mia, priya} from '../../../test/factories';
import {pressControl, TABLET_WIDTH, topBar, visibleScreen} from '../../../test/navigation';
import {publishToday, renderToday, sushiBar} from '../../../test/renderToday';

const pizzaOrder = buildOrder();
const sushiOrder = buildOrder({restaurant: sushiBar, items: [buildOrderItem({name: 'Maki'})]});
const orders = [pizzaOrder, sushiOrder];

test('the switcher opens on the order with the member’s items', async () => {
    await renderToday({orders});

    expect(await visibleScreen.findByRole('radio', {name: 'Sushi Kaito'})).toBeChecked();
    expect(visibleScreen.getByText('1× Maki')).toBeOnTheScreen();
});

test('the selection survives a change of Today', async () => {
    const {server} = await renderToday({orders});
    await pressControl('radio', 'Pizzeria Lucia');

    await publishToday(server, {orders: [{...pizzaOrder, items: [buildOrderItem({userId: priya.id})]}, sushiOrder]});

    expect(await visibleScreen.findByText('Priya')).toBeOnTheScreen();
});

test('a hand-over offer selects its order', async () => {
    const {server} = await renderToday({orders});
    const handover = {
        offeredById: jonas.id,
        recipientId: mia.id,
        alreadyPaid: false,
        expiresAt: '2027-01-12T10:15:00Z',
    };

    await publishToday(server, {orders: [{...pizzaOrder, handover}, sushiOrder]});

    expect(await visibleScreen.findByText('Jonas asks you to take over this order')).toBeOnTheScreen();
});

test('two orders from one restaurant are labelled with their deadlines', async () => {
    await renderToday({orders: [pizzaOrder, buildOrder({deadline: '2027-01-12T12:00:00Z'})]});

    expect(await visibleScreen.findByRole('radio', {name: 'Pizzeria Lucia 13:00'})).toBeOnTheScreen();
});

test('after midnight an unsettled order stays with its next step', async () => {
    const {server} = await renderToday({orders: [{...sushiOrder, status: 'delivered'}]});

    await publishToday(server, {date: '2027-01-13'});

    expect(await topBar.findByText('Wednesday, 13 January')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Yesterday · Delivered')).toBeOnTheScreen();
    expect(visibleScreen.getByRole('button', {name: 'Everything arrived'})).toBeOnTheScreen();
});

test('an order of an earlier date keeps its next step beside a current order', async () => {
    await renderToday({orders: [{...sushiOrder, status: 'ordered', date: '2027-01-11'}, pizzaOrder]}, {user: jonas});

    expect(await visibleScreen.findByRole('button', {name: 'Add dishes'})).toBeOnTheScreen();
    expect(visibleScreen.getByRole('button', {name: 'Food is here'})).toBeOnTheScreen();
});

test('an unsettled order of an earlier date is hidden from a non-participant', async () => {
    await renderToday({orders: [{...sushiOrder, status: 'delivered', date: '2027-01-11'}]}, {user: priya});

    await visibleScreen.findByText('No lunch planned today');
    expect(visibleScreen.queryByText('Sushi Kaito')).toBeNull();
});

test('the second column of a tablet follows the switcher', async () => {
    await renderToday({orders}, {windowWidth: TABLET_WIDTH});
    expect(await visibleScreen.findByText('Maki')).toBeOnTheScreen();

    await pressControl('radio', 'Pizzeria Lucia');

    expect(await visibleScreen.findByText('Tiramisù')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Maki')).toBeNull();
});

test('Today has no footer while the second column shows the arrival check', async () => {
    const order = buildOrder({status: 'delivered', items: [buildOrderItem()]});
    await renderToday({orders: [order]}, {windowWidth: TABLET_WIDTH, link: `/orders/${order.id}/arrival`});

    await visibleScreen.findByText(/Missing stays missing/);

    expect(visibleScreen.getAllByRole('button', {name: 'Everything arrived'})).toHaveLength(1);
});
