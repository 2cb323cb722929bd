import {waitFor} from '@testing-library/react-native';

import {i18n} from '../../../src/locales';
import {addLatency, advanceTimers, LATENCY_MS, setNetworkConnected} from '../../../test/device';
import {overlay, press, pressButton, pressControl, topBar, visibleScreen} from '../../../test/navigation';
import {getSwitch, renderProfile} from './renderProfile';

const getRadio = (name: string) => visibleScreen.getByRole('radio', {name});

test('shows the name and the app version', async () => {
    await renderProfile();
    expect(visibleScreen.getByRole('heading', {name: 'Mia Keller'})).toBeOnTheScreen();
    expect(visibleScreen.getByText('Noonish 1.0.0')).toBeOnTheScreen();
});

test('applies a theme before the server has answered', async () => {
    addLatency((await renderProfile()).server);
    await press(getRadio('Retro'));
    expect(getRadio('Retro')).toBeChecked();
});

test('saves quick changes in order and shows the last one throughout', async () => {
    const {server} = await renderProfile();
    addLatency(server);
    for (const name of ['Dark', 'Retro', 'Dark']) {
        await press(getRadio(name));
    }
    for (let step = 0; step < 6; step++) {
        await advanceTimers(LATENCY_MS);
        expect(getRadio('Dark')).toBeChecked();
    }
    expect(server.getRequestBodies('PATCH /me')).toEqual([{theme: 'dark'}, {theme: 'retro'}, {theme: 'dark'}]);
});

test('reverts a change that cannot be saved and says why', async () => {
    const {server} = await renderProfile();
    await setNetworkConnected(server, false);
    await pressControl('switch', 'Usage statistics');
    expect(await overlay.findByText(/Your change wasn’t saved. This needs a connection/)).toBeOnTheScreen();
    expect(getSwitch('Usage statistics')).not.toBeChecked();
});

test('saves a change that follows a failed one', async () => {
    await renderProfile();
    jest.mocked(fetch).mockImplementationOnce(() => new Promise((_resolve, reject) => setTimeout(reject, LATENCY_MS)));
    await pressControl('switch', 'Usage statistics');
    await pressControl('switch', 'Crash reports');
    await advanceTimers(2 * LATENCY_MS);
    expect(getSwitch('Usage statistics')).not.toBeChecked();
    expect(getSwitch('Crash reports')).toBeChecked();
});

test('returns to the theme of the device', async () => {
    const {server} = await renderProfile({theme: 'retro'});
    await pressControl('switch', 'Use my device’s theme');
    expect(getRadio('Light')).toBeChecked();
    await waitFor(() => expect(server.getRequestBodies('PATCH /me')).toEqual([{theme: null}]));
});

test('switches and saves the language', async () => {
    const {server} = await renderProfile();
    await pressButton(/Language/);
    await press(getRadio('Nederlands'));
    expect(i18n.language).toBe('nl');
    await waitFor(() => expect(server.getRequestBodies('PATCH /me')).toEqual([{locale: 'nl'}]));
});

test('offers to add payment details while there are none', async () => {
    await renderProfile();
    await pressButton('Add payment details');
    expect(await topBar.findByText('Payment details')).toBeOnTheScreen();
});

test('shows only the end of the IBAN', async () => {
    await renderProfile({iban: 'DE89370400440532013000'});
    expect(visibleScreen.getByText('IBAN ending 3000')).toBeOnTheScreen();
});

test('signs out', async () => {
    await renderProfile();
    await pressButton('Sign out');
    expect(await visibleScreen.findByRole('button', {name: 'Send me a code'})).toBeOnTheScreen();
});
