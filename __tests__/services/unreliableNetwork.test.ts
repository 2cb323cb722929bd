import fc from 'fast-check';

import {addItem, updateItem} from '../../src/services/outbox/operations';
import {selectToday} from '../../src/store/selectors';
import {advanceTimers} from '../../test/device';
import {buildOrder, buildOrderItem, buildToday} from '../../test/factories';
import {InMemoryServer} from '../../test/server/InMemoryServer';
import {startStore} from '../../test/startStore';

const order = buildOrder();

const scenarios = fc.sample(
    fc.record({
        faults: fc.array(fc.constantFrom('none', 'requestLost', 'responseLost', 'requestRepeated'), {minLength: 20}),
        restarts: fc.array(fc.boolean(), {minLength: 2, maxLength: 6}),
    }),
    {seed: 1, numRuns: 25},
);

/** Applies one of `faults` to each request, until none is left. */
function injectFaults(server, faults) {
    const sendRequest = server.fetch;
    const remainingFaults = [...faults];
    server.fetch = async request => {
        const fault = remainingFaults.shift();
        if (fault === 'responseLost' || fault === 'requestRepeated') {
            await sendRequest(request.clone());
        }
        if (fault === 'requestLost' || fault === 'responseLost') {
            throw new TypeError('Network request failed');
        }
        return sendRequest(request);
    };
}

test.each(scenarios)(
    'each item is stored exactly once despite faults and restarts (case %#)',
    async ({faults, restarts}) => {
        const server = new InMemoryServer({today: buildToday({orders: [order]})});
        const {adapters} = await startStore({server});
        injectFaults(server, faults);
        let {store} = await startStore({server, adapters, user: null});

        for (const [index, isRestarted] of restarts.entries()) {
            store.dispatch(addItem(order, buildOrderItem({note: `Item ${index}`})));
            store.dispatch(updateItem(order, {...selectToday(store.getState()).orders[0].items.at(-1), quantity: 2}));
            await advanceTimers(1500);
            if (isRestarted) {
                ({store} = await startStore({server, adapters, user: null}));
            }
        }
        await advanceTimers(30 * 60_000);

        const expectedItems = restarts.map((_, index) => ({note: `Item ${index}`, quantity: 2}));
        expect(server.state.today.orders[0].items).toMatchObject(expectedItems);
        expect(selectToday(store.getState()).orders[0].items).toMatchObject(expectedItems);
    },
);
