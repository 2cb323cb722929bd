import {nanoid} from '@reduxjs/toolkit';
import {act} from '@testing-library/react-native';

import {selectGroup} from '../../src/store/settingsSlice';
import {createFakeAdapters} from '../../test/fakeAdapters';
import {mountApp} from '../../test/mountApp';
import {navigators} from './sampleScreens';

let mockState;

function mockSelectorHook(key) {
    return () => require('react-redux').useSelector(() => mockState[key]);
}

jest.mock('../../src/navigation/registry', () => require('./sampleScreens'));
jest.mock('../../src/hooks/useThemeName', () => ({useThemeName: mockSelectorHook('themeName')}));
jest.mock('../../src/hooks/useLedgerBadgeCount', () => ({useLedgerBadgeCount: mockSelectorHook('badgeCount')}));
jest.mock('../../src/store/selectors', () => ({
    ...jest.requireActual('../../src/store/selectors'),
    selectMembershipKey: () => mockState.groupId,
    selectRootName: () => mockState.rootName,
}));

/** Starts the phone app with sample screens, and with root, group, theme and badge count under the test's control. */
export async function renderSampleApp({rootName = 'main', windowWidth} = {}) {
    mockState = {rootName, themeName: 'light', badgeCount: 0};
    const adapters = createFakeAdapters();
    const store = await mountApp(adapters, windowWidth);

    async function updateState(changes) {
        mockState = {...mockState, ...changes};
        // Selectors run again only when the store's state changes.
        await act(async () => store.dispatch(selectGroup(nanoid())));
    }

    return {adapters, store, updateState};
}

export async function navigateFrom(screenId, navigate) {
    await act(async () => {
        navigate(navigators[screenId]);
    });
}

export async function openSample(screenId, methodName, id) {
    await navigateFrom(screenId, navigator => navigator[methodName]('Sample', {id}));
}
