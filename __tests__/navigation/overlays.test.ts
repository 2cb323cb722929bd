import {navigateFrom, renderSampleApp} from './renderSampleApp';
import {act} from '@testing-library/react-native';
import {durationsMs} from '../../src/styles/metrics';
import {overlay, press, pressHardwareBack, pressOverlayButton} from '../../test/navigation';

let app;

beforeEach(async () => {
    app = await renderSampleApp();
});

afterEach(() => jest.useRealTimers());

async function showConfirmation() {
    const onResult = jest.fn();
    await navigateFrom('today', navigator =>
        navigator.confirm({title: 'Lock order?', confirmLabel: 'Lock'}).then(onResult),
    );
    return onResult;
}

test('confirm resolves to true when the user confirms', async () => {
    const onResult = await showConfirmation();
    await pressOverlayButton('Lock');
    expect(onResult).toHaveBeenCalledWith(true);
    expect(overlay.queryByText('Lock order?')).toBeNull();
});

test('confirm resolves to false on Android Back', async () => {
    const onResult = await showConfirmation();
    await pressHardwareBack();
    expect(onResult).toHaveBeenCalledWith(false);
});

test('confirm resolves to false when the session ends', async () => {
    const onResult = await showConfirmation();
    await app.updateState({rootName: 'auth'});
    expect(onResult).toHaveBeenCalledWith(false);
});

test('showActions runs only the chosen action', async () => {
    const actions = [
        {label: 'Edit', icon: 'pencil', onPress: jest.fn()},
        {label: 'Report', icon: 'flag', onPress: jest.fn()},
    ];
    await navigateFrom('today', navigator => navigator.showActions({title: 'Sushi Kaito', actions}));
    await press(overlay.getByText('Report'));
    expect(actions.map(action => action.onPress.mock.calls.length)).toEqual([0, 1]);
});

test('a snackbar replaces the previous one', async () => {
    await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Copied'}));
    await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Saved'}));
    expect(overlay.getByText('Saved')).toBeOnTheScreen();
    expect(overlay.queryByText('Copied')).toBeNull();
});

test('a snackbar closes after its timeout', async () => {
    jest.useFakeTimers();
    await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Saved'}));
    act(() => jest.advanceTimersByTime(durationsMs.snackbar));
    expect(overlay.queryByText('Saved')).toBeNull();
});

test('a snackbar closes when its action runs', async () => {
    const action = {label: 'Undo', onPress: jest.fn()};
    await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Removed', action}));
    await press(overlay.getByText('Undo'));
    expect(action.onPress).toHaveBeenCalledTimes(1);
    expect(overlay.queryByText('Removed')).toBeNull();
});
