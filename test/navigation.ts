import {act, fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {VISIBLE_OVERLAY_TEST_ID, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

import {isPressCooldownActive} from '../src/components/buttons/pressCooldown';
import type {TabName} from '../src/definitions/Route';
import {getTabStackId} from '../src/navigation/native/layouts';
import {BACK_BUTTON_ID, TOP_BAR_TEST_ID} from '../src/navigation/native/themeOptions';
import {openLink} from '../src/services/links/openLink';
import {hardwareBackListeners} from './nativeNavigationMock';

type Queries = ReturnType<typeof within>;
type Element = Parameters<typeof within>[0];

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

/** Like `within`, but each query, and each retry of a `findBy` query, looks the container up again. */
function createLiveQueries(getContainer: () => Element): Queries {
    return new Proxy({} as Queries, {
        get(_target, queryName: string) {
            return (...queryArguments: unknown[]) => {
                const runQuery = () =>
                    Reflect.get(within(getContainer()), queryName.replace(/^find/, 'get'))(...queryArguments);
                return queryName.startsWith('find') ? waitFor(runQuery) : runQuery();
            };
        },
    });
}

/** Queries the top screen, modal or sheet, with its bars. Covered screens stay mounted, so `screen` finds those too. */
export const visibleScreen = createLiveQueries(() => screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/** Queries the native top bar of the visible screen. */
export const topBar = createLiveQueries(() => visibleScreen.getByTestId(TOP_BAR_TEST_ID));

/** Queries the confirmation dialog, the action list and the snackbar. */
export const overlay = createLiveQueries(() => screen.getByTestId(VISIBLE_OVERLAY_TEST_ID));

/** Presses `element` after the cooldown of the previous press, and waits for the navigation that follows. */
export async function press(element: Element): Promise<void> {
    if (isPressCooldownActive()) {
        await waitFor(() => expect(isPressCooldownActive()).toBe(false));
    }
    await fireEventAsync.press(element);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
    await press(await visibleScreen.findByRole(role, {name}));
}

export async function pressButton(name: string | RegExp): Promise<void> {
    await pressControl('button', name);
}

export async function pressOverlayButton(name: string | RegExp): Promise<void> {
    await press(await overlay.findByRole('button', {name}));
}

export async function fillField(label: string, text: string): Promise<void> {
    await fireEventAsync.changeText(await visibleScreen.findByLabelText(label), text);
}

export async function pressTab(tabName: TabName): Promise<void> {
    const stackId = getTabStackId(tabName);
    // Unlike the native side, the mock keeps `currentTabId` and applies it again on every later merge.
    act(() => Navigation.mergeOptions(stackId, {bottomTabs: {currentTabId: ''}}));
    await press(visibleScreen.getByTestId(stackId));
}

export async function pressTopBarButton(label: string | RegExp): Promise<void> {
    await press(await topBar.findByRole('button', {name: label}));
}

export async function pressBack(): Promise<void> {
    await press(topBar.getByTestId(BACK_BUTTON_ID));
}

/** Presses Android's Back. Resolves to false if no listener handled it, which leaves it to the native stack. */
export async function pressHardwareBack(): Promise<boolean> {
    return act(async () => [...hardwareBackListeners].reverse().some(listener => listener()));
}

export async function followLink(link: string): Promise<void> {
    await act(async () => openLink(link));
}

export function setWindowWidth(width: number): void {
    act(() => Dimensions.set({window: {width, height: 844, scale: 2, fontScale: 1}}));
}
