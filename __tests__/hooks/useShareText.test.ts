import {overlay, pressButton} from '../../test/navigation';
import {renderApp} from '../../test/renderApp';

async function openInvite() {
    const {adapters} = await renderApp({link: '/members'});
    await pressButton('Invite colleagues');
    return adapters.sharing;
}

test('a text that was copied instead of shared is reported', async () => {
    const sharing = await openInvite();
    sharing.result = 'copied';

    await pressButton('Share invite link');

    expect(await overlay.findByText('Copied')).toBeOnTheScreen();
});

test('a failure of the share sheet is reported', async () => {
    const sharing = await openInvite();
    jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('No activity found'));

    await pressButton('Share invite link');

    expect(await overlay.findByText(/Something went wrong/)).toBeOnTheScreen();
});
