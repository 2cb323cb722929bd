import {advanceTimers, POLL_INTERVAL_MS} from '../../../test/device';
import {expectTodayOf} from '../../../test/expectTodayOf';
import {buildOrder, buildRestaurant, GROUP_ID} from '../../../test/factories';
import {CLUB_ID, createJoinServer} from '../../../test/joinServer';
import {
    followLink,
    pressBack,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTab,
    pressTopBarButton,
    TABLET_WIDTH,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

async function switchToClub() {
    const app = await renderApp(createJoinServer({studioStatus: 'active', clubStatus: 'active'}));
    await pressTopBarButton('Switch group');
    await pressControl('radio', 'Friday club');
    await expectTodayOf('Friday club');
    return app;
}

test('Restaurants follows the selected group', async () => {
    const {server} = await switchToClub();
    server.setRoute(`GET /groups/${CLUB_ID}/restaurants`, () => [buildRestaurant({name: 'Burger Werk'})]);

    await pressTab('Restaurants');

    expect(await visibleScreen.findByText('Burger Werk')).toBeOnTheScreen();
});

test('Ledger follows the selected group', async () => {
    const {server} = await switchToClub();

    await pressTab('Ledger');

    expect(await topBar.findByText('Friday club')).toBeOnTheScreen();
    expect(server.getRequestBodies(`GET /groups/${CLUB_ID}/balances`)).not.toEqual([]);
});

test('a link without a group opens an order in the order’s group', async () => {
    const {server} = await switchToClub();
    const order = buildOrder({status: 'settled'});
    server.state.pastOrders = [order];

    await followLink(`/orders/${order.id}`);
    await advanceTimers(POLL_INTERVAL_MS);

    expect(await visibleScreen.findByText('The bill is settled')).toBeOnTheScreen();
    await pressBack();
    await expectTodayOf('Studio Nord');
});

test('the selected group survives a restart', async () => {
    const app = await switchToClub();

    await renderApp({...app, user: null});

    await expectTodayOf('Friday club');
});

test('the switcher lists pending requests', async () => {
    await renderApp(createJoinServer({studioStatus: 'active', clubStatus: 'pending'}));

    await pressTopBarButton('Switch group');

    expect(await visibleScreen.findByRole('radio', {name: 'Studio Nord'})).toBeChecked();
    expect(visibleScreen.getByText('Pending')).toBeOnTheScreen();
});

test('a request to a second group leads to its Today once it is approved', async () => {
    const {server, setClubStatus} = createJoinServer({studioStatus: 'active'});
    await renderApp({server});
    await pressTopBarButton('Switch group');
    await pressButton('Join or create a group');
    await pressButton('Request to join Friday club');
    await visibleScreen.findByText('Request sent');

    setClubStatus('active');
    await advanceTimers(POLL_INTERVAL_MS);

    await expectTodayOf('Friday club');
});

test('an approval on another group’s Today offers to open the new group', async () => {
    const {server, setClubStatus} = createJoinServer({studioStatus: 'active', clubStatus: 'pending'});
    await renderApp({server});
    await expectTodayOf('Studio Nord');

    setClubStatus('active');
    await advanceTimers(POLL_INTERVAL_MS);
    await expectTodayOf('Studio Nord');
    await pressOverlayButton('Open');

    await expectTodayOf('Friday club');
});

test('the second column drops the restaurant of the previous group', async () => {
    const {server} = createJoinServer({studioStatus: 'active', clubStatus: 'active'});
    server.setRouteError(`GET /groups/${CLUB_ID}/restaurants`, 500, 'internal_error');
    await renderApp({server, link: `/restaurants?groupId=${GROUP_ID}`, windowWidth: TABLET_WIDTH});
    await visibleScreen.findByText('Margherita');

    await followLink(`/restaurants?groupId=${CLUB_ID}`);

    await visibleScreen.findByText('That didn’t load');
    expect(visibleScreen.queryByText('Margherita')).not.toBeOnTheScreen();
});
