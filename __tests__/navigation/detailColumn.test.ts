import {openSample, renderSampleApp} from './renderSampleApp';
import {fireEvent} from '@testing-library/react-native';
import {
    overlay,
    PHONE_WIDTH,
    press,
    pressHardwareBack,
    pressTab,
    pressTopBarButton,
    setWindowWidth,
    TABLET_WIDTH,
    topBar,
    visibleScreen,
} from '../../test/navigation';

function getVisibleScreenIds() {
    return visibleScreen.getAllByText(/ is visible$/).map(text => text.props.children.split(' ')[0]);
}

let app;

beforeEach(async () => {
    app = await renderSampleApp({windowWidth: TABLET_WIDTH});
});

test('a tab without a detail shows a placeholder', async () => {
    await pressTab('Ledger');
    expect(visibleScreen.getByText('Details open on this side.')).toBeOnTheScreen();
});

test('the default detail shows in two columns only', async () => {
    await pressTab('Restaurants');
    expect(getVisibleScreenIds()).toEqual(['restaurants', 'default']);
    setWindowWidth(PHONE_WIDTH);
    expect(getVisibleScreenIds()).toEqual(['restaurants']);
});

describe('with an open detail', () => {
    beforeEach(() => openSample('today', 'openDetail', 'first'));

    test('openDetail replaces it', async () => {
        await openSample('today', 'openDetail', 'second');
        expect(getVisibleScreenIds()).toEqual(['today', 'second']);
        expect(visibleScreen.queryByRole('button', {name: 'Back'})).toBeNull();
    });

    test('a push stays in the column and has a Back button', async () => {
        await openSample('first', 'push', 'second');
        expect(getVisibleScreenIds()).toEqual(['today', 'second']);
        await press(visibleScreen.getByRole('button', {name: 'Back'}));
        expect(getVisibleScreenIds()).toEqual(['today', 'first']);
    });

    test('switching the group closes it', async () => {
        await app.updateState({groupId: 'other'});
        expect(getVisibleScreenIds()).toEqual(['today']);
    });

    test('Android Back pops the column', async () => {
        await openSample('first', 'push', 'second');
        await pressHardwareBack();
        expect(getVisibleScreenIds()).toEqual(['today', 'first']);
    });

    test('narrowing the window keeps its typed text', () => {
        fireEvent.changeText(visibleScreen.getByLabelText('first note'), 'No onions');
        setWindowWidth(PHONE_WIDTH);
        expect(getVisibleScreenIds()).toEqual(['first']);
        expect(visibleScreen.getByDisplayValue('No onions')).toBeOnTheScreen();
    });

    test('narrowing the window moves its title to the native top bar', () => {
        setWindowWidth(PHONE_WIDTH);
        expect(visibleScreen.getAllByText(/ title$/)).toHaveLength(1);
        expect(topBar.getByText('first title')).toBeOnTheScreen();
    });

    test('Back in a narrowed window restores the top bar of the tab', async () => {
        setWindowWidth(PHONE_WIDTH);
        await pressTopBarButton('Back');
        expect(topBar.getByText('today title')).toBeOnTheScreen();
    });

    test('openDetail asks before it discards typed text', async () => {
        fireEvent.changeText(visibleScreen.getByLabelText('first note'), 'No onions');
        await openSample('today', 'openDetail', 'second');
        expect(overlay.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});
