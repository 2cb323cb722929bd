import {navigateFrom, openSample, renderSampleApp} from './renderSampleApp';
import {fireEvent} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
    followLink,
    overlay,
    press,
    pressBack,
    pressHardwareBack,
    pressTopBarButton,
    visibleScreen,
} from '../../test/navigation';

async function openDirtyForm(methodName) {
    await renderSampleApp();
    await openSample('today', methodName, 'form');
    fireEvent.changeText(visibleScreen.getByLabelText('form note'), 'No onions');
}

describe.each([
    ['the Back button', 'push', pressBack],
    ['Android Back', 'push', pressHardwareBack],
    ['the Close button of a modal', 'showModal', () => pressTopBarButton('Close')],
    ['requestClose in a sheet', 'showSheet', () => press(visibleScreen.getByText('Cancel'))],
    ['a link', 'push', () => followLink('/today')],
])('leaving a dirty form through %s', (_description, methodName, leaveForm) => {
    beforeEach(async () => {
        await openDirtyForm(methodName);
        await leaveForm();
    });

    test('keeps the text if the user cancels', async () => {
        await press(overlay.getByText('Keep editing'));
        expect(visibleScreen.getByDisplayValue('No onions')).toBeOnTheScreen();
    });

    test('closes the form if the user confirms', async () => {
        await press(overlay.getByText('Discard'));
        expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
    });
});

test('close does not ask', async () => {
    await openDirtyForm('push');
    await navigateFrom('form', navigator => navigator.close());
    expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
});

test('a dirty form disables the back swipe', async () => {
    const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');
    await openDirtyForm('push');
    expect(mergeOptions).toHaveBeenLastCalledWith(expect.any(String), expect.objectContaining({popGesture: false}));
});
