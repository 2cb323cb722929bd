import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildPoll, buildPollOption, jonas, mia, priya} from '../../../test/factories';
import {
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTopBarButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {publishToday, renderToday, saladBar, sushiBar} from '../../../test/renderToday';

const VOLUNTEER_PATH = '/poll-options/:optionId/volunteer';
const WARNING = 'Drops out at 11:30 unless someone orders.';

const pizzaOption = buildPollOption({voterIds: [jonas.id], volunteerId: jonas.id});
const sushiOption = buildPollOption({restaurant: sushiBar});
const poll = buildPoll({options: [pizzaOption, sushiOption]});

function changeSushiOption(changes) {
    return {...poll, options: [pizzaOption, {...sushiOption, ...changes}]};
}

async function renderPoll(fields, user = mia) {
    const {server} = await renderToday(fields, {user, link: '/poll'});
    await topBar.findByText('Lunch poll');
    return server;
}

async function pressOption(name) {
    await pressControl('checkbox', name);
    await advanceTimers(100);
}

test('a vote replaces the previous vote in single mode', async () => {
    await renderPoll({poll});
    await pressOption(/Pizzeria Lucia/);

    await pressOption(/Sushi Kaito/);

    expect(visibleScreen.getByRole('checkbox', {checked: true})).toHaveAccessibleName('Sushi Kaito, 1 vote. You');
});

test('votes accumulate in multi mode', async () => {
    await renderPoll({poll: {...poll, voteMode: 'multi'}});

    await pressOption(/Pizzeria Lucia/);
    await pressOption(/Sushi Kaito/);

    expect(visibleScreen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

test('a second press removes the vote', async () => {
    const server = await renderPoll({poll: changeSushiOption({voterIds: [mia.id]})});

    await pressOption(/Sushi Kaito/);

    expect(server.state.today.poll).toEqual(poll);
});

test('voters are named with the current user first', async () => {
    await renderPoll({poll: changeSushiOption({voterIds: [priya.id, mia.id]})});

    expect(visibleScreen.getByText('You and Priya')).toBeOnTheScreen();
});

test('the members without an answer are named', async () => {
    await renderPoll({poll});

    expect(visibleScreen.getByText('1 of 3 has answered')).toBeOnTheScreen();
    expect(visibleScreen.getByText('You and Priya')).toBeOnTheScreen();
});

test('an opted-out member is named and counts as having answered', async () => {
    await renderPoll({poll, optedOutUserIds: [priya.id]});

    expect(visibleScreen.getByText('2 of 3 have answered')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Priya')).toBeOnTheScreen();
});

test('an option without a volunteer shows a warning once it has a vote', async () => {
    await renderPoll({poll});
    expect(visibleScreen.queryByText(WARNING)).toBeNull();

    await pressOption(/Sushi Kaito/);

    expect(visibleScreen.getByText(WARNING)).toBeOnTheScreen();
});

test('a volunteer who has not voted also votes', async () => {
    const server = await renderPoll({poll});
    server.setRoute(`PUT ${VOLUNTEER_PATH}`, () =>
        server.updateToday({poll: changeSushiOption({volunteerId: mia.id})}),
    );

    await pressButton('I’ll order: Sushi Kaito');

    expect(await visibleScreen.findByText('You will order')).toBeOnTheScreen();
    expect(await visibleScreen.findByRole('checkbox', {name: /Sushi Kaito/, checked: true})).toBeOnTheScreen();
});

test('volunteering without a connection is reported and adds no vote', async () => {
    const server = await renderPoll({poll});
    await setNetworkConnected(server, false);

    await pressButton('I’ll order: Sushi Kaito');

    expect(await overlay.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('checkbox', {checked: true})).toBeNull();
});

test('a volunteer withdraws', async () => {
    const server = await renderPoll({poll: changeSushiOption({volunteerId: mia.id})});
    server.setRoute(`DELETE ${VOLUNTEER_PATH}`, () => server.updateToday({poll}));

    await pressButton('Withdraw: Sushi Kaito');

    expect(await visibleScreen.findByText('No orderer yet')).toBeOnTheScreen();
});

test('a member adds the first option to an empty poll', async () => {
    const server = await renderPoll({poll: {...poll, options: []}});
    const route = `POST /polls/${poll.id}/options`;
    server.setRoute(route, () => server.updateToday({poll: {...poll, options: [sushiOption]}}));

    await pressButton('Add a restaurant');
    await pressButton(/Sushi Kaito/);

    expect(await visibleScreen.findByRole('checkbox', {name: /Sushi Kaito/})).toBeOnTheScreen();
    expect(server.getRequestBodies(route)).toEqual([{restaurantId: sushiBar.id}]);
});

test('the restaurant picker omits the options of the poll', async () => {
    await renderPoll({poll});

    await pressButton('Add a restaurant');

    expect(await visibleScreen.findByText(saladBar.name)).toBeOnTheScreen();
    expect(visibleScreen.queryByText(sushiBar.name)).toBeNull();
});

test('a member cannot extend or close the poll', async () => {
    await renderPoll({poll});

    expect(topBar.queryByRole('button', {name: 'Manage poll'})).toBeNull();
});

test('an admin extends the poll', async () => {
    const server = await renderPoll({poll}, jonas);
    server.setRoute('PUT /polls/:pollId/deadline', ({body}) => server.updateToday({poll: {...poll, ...body}}));

    await pressTopBarButton('Manage poll');
    await pressOverlayButton('Extend the poll');
    await pressControl('radio', '+15 min');
    await pressButton('Save');

    expect(await topBar.findByText('Closes at 11:45')).toBeOnTheScreen();
});

test.each([
    ['the orders', poll, 'Ordering from Pizzeria Lucia starts right away.'],
    ['the dropped options', changeSushiOption({voterIds: [mia.id]}), /There will be no order from Sushi Kaito/],
    ['a result without orders', {...poll, options: [sushiOption]}, /so there will be no order/],
])('the confirmation of closing early names %s', async (_outcome, openPoll, message) => {
    await renderPoll({poll: openPoll}, jonas);

    await pressTopBarButton('Manage poll');
    await pressOverlayButton('Close the poll now');

    expect(await overlay.findByText(message)).toBeOnTheScreen();
});

test('a poll that closes on screen shows its result and leads to the order', async () => {
    const server = await renderPoll({poll});
    const closedPoll = {...changeSushiOption({voterIds: [mia.id]}), status: 'closed'};

    await publishToday(server, {poll: closedPoll, orders: [buildOrder({pollId: poll.id})]});
    expect(await visibleScreen.findByText('Dropped out without an orderer')).toBeOnTheScreen();

    await pressButton('Go to the order');
    expect(await topBar.findByText('Pizzeria Lucia')).toBeOnTheScreen();
});

test('a poll without orders does not lead to an unrelated order', async () => {
    await renderPoll({poll: {...poll, status: 'closed'}, orders: [buildOrder({status: 'settled'})]});

    expect(visibleScreen.getByRole('button', {name: 'Start an order'})).toBeOnTheScreen();
});

test('a link to a poll of an earlier date leads back to Today', async () => {
    await renderPoll({poll: null});

    await pressButton('Back to Today');

    expect(await visibleScreen.findByText('No lunch planned today')).toBeOnTheScreen();
});
