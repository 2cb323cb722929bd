import {navigateFrom, openSample, renderSampleApp} from './renderSampleApp';
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {overlay} from '../../test/navigation';
import {setPlatform} from '../platform/native/setPlatform';

test('a sheet hides the screen behind it', async () => {
    await renderSampleApp();
    await openSample('today', 'showSheet', 'sheet');
    expect(screen.getAllByLabelText(/ note$/)).toHaveLength(1);
    expect(screen.getByLabelText('sheet note')).toBeOnTheScreen();
});

test('closing a sheet exposes the screen behind it again', async () => {
    await renderSampleApp();
    await openSample('today', 'showSheet', 'sheet');
    await navigateFrom('sheet', navigator => navigator.close());
    expect(screen.getByLabelText('today note')).toBeOnTheScreen();
});

test('a dialog hides the screen behind it on Android', async () => {
    await renderSampleApp();
    setPlatform('android');
    await navigateFrom('today', navigator => navigator.confirm({title: 'Lock order?', confirmLabel: 'Lock'}));
    expect(screen.queryByLabelText('today note')).toBeNull();
    expect(overlay.getByRole('button', {name: 'Lock'})).toBeOnTheScreen();
});

test('a sheet does not hide a dialog above it', async () => {
    await renderSampleApp();
    await openSample('today', 'showSheet', 'sheet');
    await navigateFrom('sheet', navigator => navigator.confirm({title: 'Lock order?', confirmLabel: 'Lock'}));
    expect(overlay.getByRole('button', {name: 'Lock'})).toBeOnTheScreen();
});

describe('with VoiceOver', () => {
    beforeEach(async () => {
        jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
        await renderSampleApp();
    });

    test('a snackbar without an action is announced instead of shown', async () => {
        await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Copied'}));
        expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Copied', {queue: true});
        expect(screen.queryByText('Copied')).toBeNull();
    });

    test('a snackbar with an action is shown', async () => {
        const action = {label: 'Undo', onPress: jest.fn()};
        await navigateFrom('today', navigator => navigator.showSnackbar({message: 'Removed', action}));
        expect(overlay.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
    });
});
