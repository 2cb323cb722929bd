import {visibleScreen} from '../test/navigation';
import {renderApp} from '../test/renderApp';
import {getTabStackId} from '../src/navigation/native/layouts';

test('a member who signs in gets the tabs', async () => {
    await renderApp();

    expect(visibleScreen.getByTestId(getTabStackId('Ledger'))).toBeOnTheScreen();
});
