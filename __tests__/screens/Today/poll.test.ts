import {advanceTimers, setNetworkConnected} from '../../../test/device';
import {buildOrder, buildPoll, buildPollOption, jonas, mia, priya} from '../../../test/factories';
import {
    pressButton,
    pressControl,
    pressOverlayButton,
    TABLET_WIDTH,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {advanceSeconds, publishToday, renderToday, sushiBar} from '../../../test/renderToday';

const pizzaOption = buildPollOption({voterIds: [jonas.id], volunteerId: jonas.id});
const sushiOption = buildPollOption({restaurant: sushiBar});
const poll = buildPoll({options: [pizzaOption, sushiOption]});

test('one press on a row votes', async () => {
    const {server} = await renderToday({poll});

    await pressControl('checkbox', /Sushi Kaito/);
    await advanceTimers(100);

    expect(visibleScreen.getByRole('checkbox', {name: 'Sushi Kaito, 1 vote. No orderer yet'})).toBeChecked();
    expect(server.state.today.poll.options[1].voterIds).toEqual([mia.id]);
});

test('the members without an answer are named', async () => {
    await renderToday({poll});

    expect(await visibleScreen.findByText('Waiting for you and Priya')).toBeOnTheScreen();
});

test('a member who has not voted is led to the poll', async () => {
    await renderToday({poll});

    await pressButton('Cast your vote');

    expect(await topBar.findByText('Lunch poll')).toBeOnTheScreen();
});

test('a member whose choice has no orderer volunteers with the pinned button', async () => {
    const {server} = await renderToday({poll});
    const addVolunteer = jest.fn();
    server.setRoute('PUT /poll-options/:optionId/volunteer', ({params}) => addVolunteer(params.optionId));
    await pressControl('checkbox', /Sushi Kaito/);

    await pressButton('I’ll order for us from Sushi Kaito');
    await advanceTimers(100);

    expect(addVolunteer).toHaveBeenCalledWith(sushiOption.id);
});

test('an admin closes a complete poll with the pinned button', async () => {
    const {server} = await renderToday({poll, optedOutUserIds: [mia.id, priya.id]}, {user: jonas});
    server.setRoute('POST /polls/:pollId/close', () =>
        server.updateToday({poll: {...poll, status: 'closed'}, orders: [buildOrder()]}),
    );

    await pressButton('Close poll and order');
    await pressOverlayButton('Close poll');

    expect(await visibleScreen.findByText('You order at 11:50 · Delivery')).toBeOnTheScreen();
});

test('Today moves from the poll to the order that the member voted for', async () => {
    const {server} = await renderToday({poll});
    await pressControl('checkbox', /Sushi Kaito/);
    await advanceTimers(100);
    const orders = [buildOrder({pollId: poll.id}), buildOrder({pollId: poll.id, restaurant: sushiBar})];

    await publishToday(server, {poll: {...server.state.today.poll, status: 'closed'}, orders});

    expect(await visibleScreen.findAllByRole('radio')).toHaveLength(2);
    expect(visibleScreen.getByRole('radio', {name: 'Sushi Kaito'})).toBeChecked();
});

test('the switcher holds an open poll beside an order', async () => {
    await renderToday({poll, orders: [buildOrder()]});
    expect(await visibleScreen.findByRole('radio', {name: 'Poll'})).toBeChecked();

    await pressControl('radio', 'Pizzeria Lucia');

    expect(visibleScreen.getByRole('button', {name: 'Add dishes'})).toBeOnTheScreen();
});

test('an offline vote is marked until it is sent', async () => {
    const {server} = await renderToday({poll});
    await setNetworkConnected(server, false);

    await pressControl('checkbox', /Sushi Kaito/);
    expect(visibleScreen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(visibleScreen.getByText('Reconnect before 11:30 and it sends itself.')).toBeOnTheScreen();

    await setNetworkConnected(server, true);
    await advanceTimers(100);
    expect(visibleScreen.queryByText('Not sent yet')).toBeNull();
});

test('an offline vote is still shown after a restart without a connection', async () => {
    const app = await renderToday({poll});
    await setNetworkConnected(app.server, false);
    await pressControl('checkbox', /Sushi Kaito/);

    await renderApp({...app, user: null});

    expect(await visibleScreen.findByRole('checkbox', {name: /Sushi Kaito/})).toBeChecked();
    expect(visibleScreen.getByText('You’re offline. 1 change is not sent yet.')).toBeOnTheScreen();
});

test('voting ends at the deadline without a connection', async () => {
    const {server} = await renderToday({poll: {...poll, deadline: '2027-01-12T10:00:10Z'}});
    await setNetworkConnected(server, false);

    await advanceSeconds(server, 11);

    expect(visibleScreen.getByText('Voting has ended')).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('checkbox')).toBeNull();
});

test('a tablet shows the full poll beside Today', async () => {
    await renderToday({poll}, {windowWidth: TABLET_WIDTH});

    expect(await visibleScreen.findByText('Pick one restaurant')).toBeOnTheScreen();
    expect(visibleScreen.getByText('What’s for lunch today?')).toBeOnTheScreen();
});
