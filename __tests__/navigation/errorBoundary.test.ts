import {openSample, renderSampleApp} from './renderSampleApp';
import {fireEvent} from '@testing-library/react-native';
import {pressBack, pressButton, visibleScreen} from '../../test/navigation';

let recordError;

beforeEach(async () => {
    const {adapters} = await renderSampleApp();
    recordError = jest.spyOn(adapters.crashReporter, 'recordError');
    await openSample('today', 'push', 'first');
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    fireEvent.changeText(visibleScreen.getByLabelText('first note'), 'throw');
    logError.mockRestore();
});

test('a render error goes to the crash reporter', () => {
    expect(recordError).toHaveBeenCalledWith(new Error('Render failed'));
});

test('Try again renders the screen anew', async () => {
    await pressButton('Try again');
    expect(visibleScreen.getByText('first is visible')).toBeOnTheScreen();
});

test('Back leaves the error screen', async () => {
    await pressBack();
    expect(visibleScreen.getByText('today is visible')).toBeOnTheScreen();
});
