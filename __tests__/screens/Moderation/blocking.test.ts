import {followLink, overlay, pressButton, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import {renderWithUserContent} from './userContent';

async function blockMessageAuthor() {
    await renderWithUserContent();
    await pressButton(/Buy my course/);
    await pressOverlayButton('Block Priya Nair');
    await pressOverlayButton('Block');
    await overlay.findByText(/Priya Nair is blocked/);
}

test('blocking hides only the messages of that member', async () => {
    await blockMessageAuthor();
    expect(visibleScreen.queryByText('Buy my course')).toBeNull();
    expect(visibleScreen.getByText('Hurry up')).toBeOnTheScreen();
});

test('the list in Profile undoes a block', async () => {
    await blockMessageAuthor();
    await followLink('/profile');
    await pressButton('Blocked members');
    await pressButton('Unblock Priya Nair');
    expect(await visibleScreen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
