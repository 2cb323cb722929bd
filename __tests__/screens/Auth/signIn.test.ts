import {findBestLanguageTag} from 'react-native-localize';

import {advanceTimers} from '../../../test/device';
import {buildGroup, mia} from '../../../test/factories';
import {fillField, pressButton, topBar, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {requestCode} from '../../../test/requestCode';

async function openCodeEntry(email = mia.email) {
    const {server} = await renderApp({user: null});
    await requestCode(email);
    await visibleScreen.findByText('Check your inbox');
    const code = server.authentication.getCode(email) ?? '';
    return {server, code, wrongCode: code === '000000' ? '111111' : '000000'};
}

function findGroupTitle() {
    return topBar.findByText('Studio Nord');
}

describe('the e-mail form', () => {
    test('sends the trimmed, lower-cased address with the device language', async () => {
        const {server} = await renderApp({user: null});
        jest.mocked(findBestLanguageTag).mockReturnValueOnce({languageTag: 'de', isRTL: false});

        await requestCode(' Mia@StudioNord.example ');
        await visibleScreen.findByText('Check your inbox');

        expect(server.getRequestBodies('POST /auth/code')).toEqual([
            {email: mia.email, ageConfirmed: true, locale: 'de'},
        ]);
    });

    test('requires the age confirmation', async () => {
        const {server} = await renderApp({user: null});

        await fillField('E-mail address', mia.email);
        await pressButton('Send me a code');

        expect(await visibleScreen.findByText('You have to be 16 or older to use Noonish')).toBeOnTheScreen();
        expect(server.getRequestBodies('POST /auth/code')).toEqual([]);
    });

    test('refuses a malformed address and keeps it', async () => {
        await renderApp({user: null});

        await requestCode('mia@studionord,example');

        expect(await visibleScreen.findByText(/Enter an address like/)).toBeOnTheScreen();
        expect(visibleScreen.getByLabelText('E-mail address')).toHaveDisplayValue('mia@studionord,example');
    });

    test('offers a retry while the server is unreachable', async () => {
        const {server} = await renderApp({user: null});
        server.isReachable = false;
        await requestCode();
        await visibleScreen.findByText(/We can’t reach Noonish/);

        server.isReachable = true;
        await pressButton('Try again');

        expect(await visibleScreen.findByText('Check your inbox')).toBeOnTheScreen();
    });

    test('allows entering an earlier code when new codes are rate limited', async () => {
        const {server} = await renderApp({user: null});
        server.setRouteError('POST /auth/code', 429, 'rate_limited');
        await requestCode();

        await pressButton('I already have a code');

        expect(await visibleScreen.findByText('Check your inbox')).toBeOnTheScreen();
    });

    test('mentions an invite link that was opened while signed out', async () => {
        await renderApp({user: null, link: `/j/${buildGroup().inviteToken}`});

        expect(await visibleScreen.findByText(/You’ve been invited/)).toBeOnTheScreen();
    });
});

describe('the code form', () => {
    test('submits a pasted code that contains a space', async () => {
        const {code} = await openCodeEntry();

        await fillField('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

        expect(await findGroupTitle()).toBeOnTheScreen();
    });

    test('does not submit five digits', async () => {
        const {server} = await openCodeEntry();

        await fillField('Six-digit code', '12345');

        expect(visibleScreen.getByRole('button', {name: 'Continue'})).toBeDisabled();
        expect(server.getRequestBodies('POST /auth/verify')).toEqual([]);
    });

    test('reports a wrong code and keeps its digits', async () => {
        const {wrongCode} = await openCodeEntry();

        await fillField('Six-digit code', wrongCode);

        expect(await visibleScreen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
        expect(visibleScreen.getByLabelText('Six-digit code')).toHaveDisplayValue(wrongCode);
    });

    test('accepts a resent code after the first has expired', async () => {
        const {server, code} = await openCodeEntry();
        server.clock.advanceMinutes(10);
        await advanceTimers(30_000);
        await fillField('Six-digit code', code);
        await visibleScreen.findByText('That code is wrong or has expired.');

        await pressButton('Send again');
        await visibleScreen.findByText(/A new code is on its way/);
        await fillField('Six-digit code', server.authentication.getCode(mia.email) ?? '');

        expect(await findGroupTitle()).toBeOnTheScreen();
    });

    test('counts down before a code can be resent', async () => {
        await openCodeEntry();

        await advanceTimers(6000);

        expect(visibleScreen.getByText('Send again in 24 s')).toBeOnTheScreen();
        expect(visibleScreen.queryByRole('button', {name: 'Send again'})).toBeNull();
    });

    test('offers a new code at once after too many attempts', async () => {
        const {server, code} = await openCodeEntry();
        server.setRouteError('POST /auth/verify', 429, 'code_attempts_exceeded');

        await fillField('Six-digit code', code);

        expect(await visibleScreen.findByText('Too many tries. Ask for a new code.')).toBeOnTheScreen();
        expect(visibleScreen.getByRole('button', {name: 'Send again'})).toBeEnabled();
    });

    test('resubmits the same code after a network error', async () => {
        const {server, code} = await openCodeEntry();
        server.isReachable = false;
        await fillField('Six-digit code', code);
        await visibleScreen.findByText(/This needs a connection/);

        server.isReachable = true;
        await pressButton('Continue');

        expect(await findGroupTitle()).toBeOnTheScreen();
    });

    test('returns to the filled-in e-mail form', async () => {
        await openCodeEntry();

        await pressButton('Change e-mail');

        expect(await visibleScreen.findByLabelText('E-mail address')).toHaveDisplayValue(mia.email);
    });
});

describe('the first sign-in', () => {
    async function openDisplayName() {
        const {server, code} = await openCodeEntry('zoe@studionord.example');
        await fillField('Six-digit code', code);
        return server;
    }

    test('suggests the local part of the address as the name', async () => {
        await openDisplayName();

        expect(await visibleScreen.findByLabelText('Your name')).toHaveDisplayValue('zoe');
    });

    test('saves the name and continues to Join', async () => {
        const server = await openDisplayName();

        await fillField('Your name', 'Zoë ❤️');
        await pressButton('Continue');

        expect(await topBar.findByText('Join a group')).toBeOnTheScreen();
        expect(server.getRequestBodies('PATCH /me')).toEqual([{displayName: 'Zoë ❤️'}]);
    });

    test('keeps the name when saving fails', async () => {
        const server = await openDisplayName();
        server.setRouteError('PATCH /me', 500, 'internal_error');

        await fillField('Your name', 'Zoë');
        await pressButton('Continue');

        expect(await visibleScreen.findByText(/Something went wrong/)).toBeOnTheScreen();
        expect(visibleScreen.getByLabelText('Your name')).toHaveDisplayValue('Zoë');
    });
});
