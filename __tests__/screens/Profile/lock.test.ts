import {act, screen, waitFor} from '@testing-library/react-native';

import {showSnackbar} from '../../../src/navigation/overlays';
import {advanceTimers, setAppState} from '../../../test/device';
import {mia} from '../../../test/factories';
import {createFakeAdapters} from '../../../test/fakeAdapters';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressHardwareBack,
    pressOverlayButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {requestCode} from '../../../test/requestCode';
import {getSwitch, renderProfile} from './renderProfile';

async function returnFromBackground() {
    await setAppState('background');
    await setAppState('active');
}

/** Opens Profile with the lock enabled, on a sensor that rejects the user. */
async function renderWithFailingSensor() {
    const app = await renderProfile({biometricEnabled: true});
    app.adapters.biometrics.isUserRecognized = false;
    return app;
}

async function unlockWithBiometrics({biometrics}: ReturnType<typeof createFakeAdapters>) {
    biometrics.isUserRecognized = true;
    await pressOverlayButton('Unlock');
}

test('enabling asks for biometrics once and leaves the app open', async () => {
    const {adapters} = await renderProfile();
    await pressControl('switch', 'Biometric unlock');
    await waitFor(() => expect(getSwitch('Biometric unlock')).toBeChecked());
    expect(adapters.biometrics.prompts).toHaveLength(1);
});

test('stays off if the user is not recognized', async () => {
    const {adapters} = await renderProfile();
    adapters.biometrics.isUserRecognized = false;
    await pressControl('switch', 'Biometric unlock');
    expect(await overlay.findByText(/the lock stays off/)).toBeOnTheScreen();
    expect(getSwitch('Biometric unlock')).not.toBeChecked();
});

test('a device without biometrics is never locked, and its toggle says why it is disabled', async () => {
    const adapters = createFakeAdapters();
    adapters.biometrics.isEnrolled = false;
    await renderProfile({biometricEnabled: true}, adapters);
    await returnFromBackground();
    expect(getSwitch('Biometric unlock')).toBeDisabled();
    expect(visibleScreen.getByText(/Needs the app on a phone/)).toBeOnTheScreen();
});

test('prompts at launch and opens for a recognized user', async () => {
    const app = await renderProfile({biometricEnabled: true});
    await renderApp({...app, user: null, link: '/profile'});
    expect(await visibleScreen.findByText(mia.email)).toBeOnTheScreen();
    expect(app.adapters.biometrics.prompts).toHaveLength(1);
});

test('a link that launches the app shows its screen and title only after unlocking', async () => {
    const app = await renderWithFailingSensor();
    await renderApp({...app, user: null, link: '/help'});
    expect(screen.queryByText(/Help centre|Ordering lunch|Studio Nord/)).toBeNull();
    await unlockWithBiometrics(app.adapters);
    expect(await topBar.findByText('Help centre')).toBeOnTheScreen();
});

test('hides the content in the app switcher and shows it again without a prompt', async () => {
    await renderWithFailingSensor();
    await setAppState('inactive');
    expect(screen.queryByText(mia.email)).toBeNull();
    await setAppState('active');
    expect(visibleScreen.getByText(mia.email)).toBeOnTheScreen();
});

test('keeps an open sheet and its text while locked', async () => {
    const {adapters} = await renderWithFailingSensor();
    await pressButton('Edit profile');
    await pressOverlayButton('Change name');
    await fillField('Your name', 'Zoë');
    await returnFromBackground();
    expect(screen.queryByLabelText('Your name')).toBeNull();
    await unlockWithBiometrics(adapters);
    expect(await visibleScreen.findByLabelText('Your name')).toHaveDisplayValue('Zoë');
});

test('dialogs and snackbars wait until the app is unlocked', async () => {
    const {adapters} = await renderWithFailingSensor();
    await pressButton('Edit profile');
    await returnFromBackground();
    act(() => showSnackbar({message: '€8.00 received'}));
    expect(screen.queryByText(/Change name|received/, {includeHiddenElements: true})).toBeNull();
    await unlockWithBiometrics(adapters);
    expect(await overlay.findAllByText(/Change name|received/)).toHaveLength(2);
});

test('stays locked when failed attempts make the sensor unavailable', async () => {
    const {adapters} = await renderWithFailingSensor();
    adapters.biometrics.isEnrolled = false;
    await returnFromBackground();
    expect(await overlay.findByText('Noonish is locked')).toBeOnTheScreen();
});

test('a prompt that sends the app to the background does not open again', async () => {
    const {adapters} = await renderWithFailingSensor();
    const authenticateUser = jest.spyOn(adapters.biometrics, 'authenticateUser').mockReturnValue(new Promise(() => {}));
    await returnFromBackground();
    await returnFromBackground();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('a screen behind the lock does not poll', async () => {
    const {server} = await renderApp({...(await renderWithFailingSensor()), user: null});
    const countRequests = () => server.getRequestBodies('GET /groups/:groupId/today').length;
    const expectedCount = countRequests();
    await advanceTimers(20_000);
    expect(countRequests()).toBe(expectedCount);
});

test('Android Back does not reach the screens behind the lock', async () => {
    await renderWithFailingSensor();
    await returnFromBackground();
    expect(await pressHardwareBack()).toBe(true);
});

test('a user who is not recognized signs in again by e-mail', async () => {
    const {server} = await renderWithFailingSensor();
    await returnFromBackground();
    await pressOverlayButton('Sign in again by e-mail');
    await requestCode();
    await visibleScreen.findByLabelText('Six-digit code');
    await returnFromBackground();
    await fillField('Six-digit code', server.authentication.getCode(mia.email) ?? '');
    expect(await visibleScreen.findByText('No lunch planned today')).toBeOnTheScreen();
});
