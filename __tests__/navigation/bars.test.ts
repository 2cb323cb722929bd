import {navigateFrom, openSample, renderSampleApp} from './renderSampleApp';
import {act, within} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {i18n} from '../../src/locales';
import {themes} from '../../src/styles/themes';
import {pressTopBarButton, topBar, visibleScreen} from '../../test/navigation';

test('a top bar button calls the handler of the latest render', async () => {
    await renderSampleApp();
    await pressTopBarButton('Count');
    await pressTopBarButton('Count');
    expect(topBar.getByText('2 presses')).toBeOnTheScreen();
});

test('a top bar button announces its badge', async () => {
    await renderSampleApp();
    await navigateFrom('today', navigator => navigator.push('Sample', {id: 'first', hasBadge: true}));
    await pressTopBarButton('Count, new activity');
    expect(topBar.getByText('1 presses')).toBeOnTheScreen();
});

test('the Ledger tab shows the badge count', async () => {
    const {updateState} = await renderSampleApp();
    await updateState({badgeCount: 2});
    expect(within(visibleScreen.getByTestId('LedgerTab')).getByText('2')).toBeOnTheScreen();
});

test('a theme change restyles the bars of all open screens and keeps the stack', async () => {
    const {updateState} = await renderSampleApp({rootName: 'auth'});
    await openSample('signIn', 'push', 'code');
    const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

    await updateState({themeName: 'retro'});

    const restyleCalls = mergeOptions.mock.calls.filter(
        ([, options]) =>
            options.topBar?.background?.color === themes.retro.colors.topBar && options.statusBar.style === 'light',
    );
    expect(restyleCalls).toHaveLength(2);
    expect(visibleScreen.getByText('code is visible')).toBeOnTheScreen();
});

test('a language change renames the tabs', async () => {
    await renderSampleApp();
    i18n.addResource('de', 'navigation', 'tabs.Today', 'Heute');
    await act(() => i18n.changeLanguage('de'));
    expect(visibleScreen.getByText('Heute')).toBeOnTheScreen();
    await act(() => i18n.changeLanguage('en'));
});

test('the theme is the default before the first root is created', async () => {
    const commandNames = [];
    const subscription = Navigation.events().registerCommandListener(name => commandNames.push(name));
    await renderSampleApp();
    subscription.remove();
    expect(commandNames.slice(0, 2)).toEqual(['setDefaultOptions', 'setRoot']);
});
