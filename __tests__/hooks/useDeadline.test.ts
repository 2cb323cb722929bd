import {advanceTimers, setAppState} from '../../test/device';
import {buildPoll, buildToday, START_TIME} from '../../test/factories';
import {visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';
import {InMemoryServer} from '../../test/server/InMemoryServer';

describe('after two minutes in the background', () => {
    beforeEach(async () => {
        const deadline = new Date(Date.parse(START_TIME) + 18 * 60_000).toISOString();
        const server = new InMemoryServer({today: buildToday({poll: buildPoll({deadline})})});
        await renderApp({server});
        await setAppState('background');
        server.clock.advanceMinutes(2);
        await advanceTimers(2 * 60_000);
    });

    test('a countdown has not been updated', () => {
        expect(visibleScreen.getByRole('timer', {name: /^18 min/})).toBeOnTheScreen();
    });

    test('a countdown is current on return', async () => {
        await setAppState('active');
        expect(visibleScreen.getByRole('timer', {name: /^16 min/})).toBeOnTheScreen();
    });
});
