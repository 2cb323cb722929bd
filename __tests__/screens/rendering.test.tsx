import {Profiler} from 'react';

import {todayScreens} from '../../src/navigation/registry/today';
import {TodayScreen} from '../../src/screens/Today/TodayScreen';
import {
    buildOrder,
    buildOrderItem,
    buildPoll,
    buildPollOption,
    buildShare,
    margherita,
    pizzeria,
} from '../../test/factories';
import {pressButton, pressControl} from '../../test/navigation';
import {advanceSeconds, renderToday, saladBar, sushiBar} from '../../test/renderToday';
import {openOrder} from './Order/orderApp';

const TODAY_ROUTE = 'GET /groups/:groupId/today';
const DEADLINE = '2027-01-12T10:30:20Z';
const STATES = [
    ['an open poll', {poll: buildPoll({deadline: DEADLINE})}, 'left to vote'],
    [
        'a collecting order',
        {orders: [buildOrder({deadline: DEADLINE, items: [buildOrderItem()], shares: [buildShare()]})]},
        'left',
    ],
];

const onScreenRender = jest.fn();
const mockOnTextRender = jest.fn();

// A Profiler around each text shows which parts of the screen a commit contains.
jest.mock('../../src/components/AppText', () => {
    const react = require('react');
    const {AppText} = jest.requireActual('../../src/components/AppText');
    return {
        AppText: props => (
            <react.Profiler id="text" onRender={() => mockOnTextRender(props.children)}>
                <AppText {...props} />
            </react.Profiler>
        ),
    };
});

function ProfiledTodayScreen() {
    return (
        <Profiler id="screen" onRender={onScreenRender}>
            <TodayScreen />
        </Profiler>
    );
}

async function renderProfiledToday(fields) {
    jest.spyOn(todayScreens.Today, 'getComponent').mockReturnValue(ProfiledTodayScreen);
    const {server} = await renderToday(fields);
    await advanceSeconds(server, 5);
    expect(onScreenRender).toHaveBeenCalled();
    onScreenRender.mockClear();
    mockOnTextRender.mockClear();
    return server;
}

describe.each(STATES)('Today with %s', (_state, fields, countdownCaption) => {
    test('unchanged responses render nothing', async () => {
        const server = await renderProfiledToday(fields);
        const requestCount = server.getRequestBodies(TODAY_ROUTE).length;

        await advanceSeconds(server, 8);

        expect(server.getRequestBodies(TODAY_ROUTE)).toHaveLength(requestCount + 2);
        expect(onScreenRender).not.toHaveBeenCalled();
    });

    test('a countdown update renders only the countdown', async () => {
        const server = await renderProfiledToday(fields);

        await advanceSeconds(server, 20);

        expect(onScreenRender).toHaveBeenCalledTimes(1);
        expect(mockOnTextRender.mock.calls.flat()).toEqual(['30 min', countdownCaption]);
    });
});

test('a vote does not render the other options', async () => {
    const options = [sushiBar, saladBar].map(restaurant => buildPollOption({restaurant}));
    const server = await renderProfiledToday({poll: buildPoll({options})});

    await pressControl('checkbox', /Sushi Kaito/);
    await advanceSeconds(server, 1);

    expect(mockOnTextRender).toHaveBeenCalledWith(sushiBar.name);
    expect(mockOnTextRender).not.toHaveBeenCalledWith(saladBar.name);
});

test('an added item does not render the other dishes', async () => {
    const {server} = await openOrder();
    await advanceSeconds(server, 1);
    mockOnTextRender.mockClear();

    await pressButton('Add Margherita');
    await advanceSeconds(server, 1);

    const renderedTexts = mockOnTextRender.mock.calls.flat();
    expect(pizzeria.menuItems.filter(({name}) => renderedTexts.includes(name))).toEqual([margherita]);
});

test('an arrival check does not render the other items', async () => {
    const items = [buildOrderItem(), buildOrderItem({name: 'Arancini'})];
    const {server} = await openOrder({status: 'delivered', items}, {subpath: '/arrival'});
    server.setRoute('PUT /orders/:orderId/arrivals', () => new Promise(() => {}));
    await advanceSeconds(server, 1);
    mockOnTextRender.mockClear();

    await pressControl('checkbox', /^Arrived: Margherita/);

    expect(mockOnTextRender).toHaveBeenCalledWith('1× Margherita');
    expect(mockOnTextRender).not.toHaveBeenCalledWith('1× Arancini');
});
