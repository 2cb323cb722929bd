import {openSample, renderSampleApp} from './renderSampleApp';
import {Linking} from 'react-native';
import {formatPath, parseLink} from '../../src/navigation/links';
import {selectGroup, setPendingInvite} from '../../src/store/settingsSlice';
import {followLink, pressBack, visibleScreen} from '../../test/navigation';

test.each([
    '/samples/a-1?groupId=g-1',
    '/app/samples/a-1/?source=mail&groupId=g-1#top',
    'noonish://samples/a-1?groupId=g-1',
    'https://lunch.example:8443/app/samples/a-1?groupId=g-1',
])('parseLink reads the screen and the group of %s', link => {
    expect(parseLink(link)).toEqual({
        type: 'screen',
        groupId: 'g-1',
        target: {tabName: 'Ledger', detailRoute: {name: 'Sample', params: {id: 'a-1'}}},
    });
});

test.each(['', '/unknown', '/samples', '/samples/1/2', '/samples/..', '/samples/%2F', 'mailto:today'])(
    'parseLink rejects "%s"',
    link => {
        expect(parseLink(link)).toBeUndefined();
    },
);

test('parseLink prefers a fixed segment to a param', () => {
    expect(parseLink('/samples/history').target.detailRoute.name).toBe('History');
});

test('formatPath fills in the params', () => {
    expect(formatPath({name: 'Sample', params: {id: 'a-1'}})).toBe('/samples/a-1');
});

test('a link opens its screen above the root of its tab', async () => {
    await renderSampleApp();
    await openSample('today', 'showModal', 'modal');
    await followLink('/samples/linked');
    expect(visibleScreen.getByText('linked is visible')).toBeOnTheScreen();
    await pressBack();
    expect(visibleScreen.getByText('ledger is visible')).toBeOnTheScreen();
});

test('the link that launched the app waits for sign-in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('noonish://samples/linked');
    const {updateState} = await renderSampleApp({rootName: 'auth'});
    await updateState({rootName: 'main'});
    expect(await visibleScreen.findByText('linked is visible')).toBeOnTheScreen();
});

test.each([
    ['/ledger?groupId=g-2', selectGroup('g-2')],
    ['https://lunch.example/j/Ab_c-1', setPendingInvite('Ab_c-1')],
])('%s updates the settings', async (link, expectedAction) => {
    const {store} = await renderSampleApp();
    const dispatch = jest.spyOn(store, 'dispatch');
    await followLink(link);
    expect(dispatch).toHaveBeenCalledWith(expectedAction);
});
