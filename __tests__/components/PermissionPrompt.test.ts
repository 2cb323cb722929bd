import {createFakeAdapters} from '../../test/fakeAdapters';
import {pressButton, pressTab, visibleScreen} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';

async function dismissPromptOnToday() {
    const adapters = createFakeAdapters();
    adapters.notifications.permission = 'undetermined';
    const app = await renderApp({adapters});
    await visibleScreen.findByText('Never miss lunch');
    await pressButton('Dismiss');
    return app;
}

test('a prompt that was dismissed on Today does not return after a restart', async () => {
    const app = await dismissPromptOnToday();

    await renderApp({...app, user: null});

    expect(await visibleScreen.findByText('No lunch planned today')).toBeOnTheScreen();
    expect(visibleScreen.queryByText('Never miss lunch')).toBeNull();
});

test('a prompt that was dismissed on Today stays available in Profile', async () => {
    await dismissPromptOnToday();

    await pressTab('Profile');

    expect(await visibleScreen.findByRole('button', {name: 'Turn on notifications'})).toBeOnTheScreen();
});
