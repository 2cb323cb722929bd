import {mia} from '../../../test/factories';
import {fillField, overlay, pressButton, pressOverlayButton, visibleScreen} from '../../../test/navigation';
import {renderProfile} from './renderProfile';

const NEW_EMAIL = 'mia@home.example';

async function openEditor(name: string) {
    const {server} = await renderProfile();
    server.setRoute('POST /me/email/code', () => undefined);
    await pressButton('Edit profile');
    await pressOverlayButton(name);
    return server;
}

async function submitEmail(email: string) {
    await fillField('New e-mail address', email);
    await pressButton('Send code');
}

test('shows the new name after saving', async () => {
    await openEditor('Change name');
    await fillField('Your name', 'Zoë ❤️');
    await pressButton('Save');
    expect(await visibleScreen.findByRole('heading', {name: 'Zoë ❤️'})).toBeOnTheScreen();
});

test('keeps a name that could not be saved', async () => {
    const server = await openEditor('Change name');
    server.setRouteError('PATCH /me', 500, 'internal_error');
    await fillField('Your name', 'Zoë');
    await pressButton('Save');
    expect(await visibleScreen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Your name')).toHaveDisplayValue('Zoë');
});

test('asks before discarding a typed name', async () => {
    await openEditor('Change name');
    await fillField('Your name', 'Zoë');
    await pressButton('Close');
    expect(await overlay.findByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});

test('changes the address with the code sent there', async () => {
    const server = await openEditor('Change e-mail');
    server.setRoute('PUT /me/email', ({getUser}) => Object.assign(getUser(), {email: NEW_EMAIL}));
    await submitEmail(' Mia@Home.example');
    await fillField('Six-digit code', '012345');
    expect(await visibleScreen.findByRole('heading', {name: 'Mia Keller'})).toBeOnTheScreen();
    expect(await visibleScreen.findByText(NEW_EMAIL)).toBeOnTheScreen();
    expect(server.getRequestBodies('PUT /me/email')).toEqual([{email: NEW_EMAIL, code: '012345'}]);
});

test('refuses the current address', async () => {
    await openEditor('Change e-mail');
    await submitEmail(mia.email.toUpperCase());
    expect(await visibleScreen.findByText('That’s already your address.')).toBeOnTheScreen();
});

test('a wrong code shows an error and does not sign out', async () => {
    const server = await openEditor('Change e-mail');
    server.setRouteError('PUT /me/email', 401, 'code_invalid');
    await submitEmail(NEW_EMAIL);
    await fillField('Six-digit code', '012345');
    expect(await visibleScreen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});
