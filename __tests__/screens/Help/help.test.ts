import {Linking} from 'react-native';

import helpTexts from '../../../src/locales/en/help.json';
import {setNetworkConnected} from '../../../test/device';
import {createFakeAdapters} from '../../../test/fakeAdapters';
import {fillField, pressButton, pressTopBarButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';

test('lists every article', async () => {
    await renderApp({link: '/help'});
    for (const {title} of Object.values(helpTexts.articles)) {
        expect(await visibleScreen.findByText(title)).toBeOnTheScreen();
    }
});

test('opens an article offline', async () => {
    await setNetworkConnected((await renderApp({link: '/profile'})).server, false);
    await pressTopBarButton('Help centre');
    await pressButton('How are fees split?');
    expect(await visibleScreen.findByRole('heading', {name: 'The odd cent'})).toBeOnTheScreen();
});

test.each([
    ['iban', 'Who sees my IBAN?'],
    ['how is the tip split', 'How are fees split?'],
    ['refund', 'A dish was missing. Do I pay for it?'],
    ['notifcations', 'Why am I not getting notifications?'],
    ['delete account', 'How do I export or delete my data?'],
])('the first result for "%s" is "%s"', async (searchText, expectedTitle) => {
    await renderApp({link: '/help'});
    await fillField('Search help', searchText);
    expect(visibleScreen.getAllByText(/\?$/)[0]).toHaveTextContent(expectedTitle);
});

test('says when no article matches', async () => {
    await renderApp({link: '/help'});
    await fillField('Search help', 'xylophon');
    expect(await visibleScreen.findByText('No answer found')).toBeOnTheScreen();
});

test('a link to an unknown article shows the list', async () => {
    await renderApp({link: '/help/unknown'});
    expect(await visibleScreen.findByLabelText('Search help')).toBeOnTheScreen();
});

test('the privacy page opens from Profile', async () => {
    await renderApp({link: '/profile'});
    await pressButton('How we handle your data');
    expect(await visibleScreen.findByText(/stored in the EU.*train AI/)).toBeOnTheScreen();
});

test('the privacy page can be read before signing up', async () => {
    await renderApp({user: null});
    await pressButton('Privacy');
    expect(await visibleScreen.findByText(/stored in the EU.*train AI/)).toBeOnTheScreen();
});

test('copies the contact address on a device without a mail app', async () => {
    const {adapters} = await renderApp({link: '/help'});
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
    await pressButton(/Write to us/);
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@noonish.test');
    expect(adapters.clipboard.text).toBe('support@noonish.test');
});

test('has no contact row without a configured address', async () => {
    await renderApp({link: '/help', adapters: createFakeAdapters({supportEmail: null})});
    await visibleScreen.findByLabelText('Search help');
    expect(visibleScreen.queryByText(/Write to us/)).toBeNull();
});
