import {Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';

import type {Route, TabName} from '../../definitions/Route';
import {fillDetailColumn, isTwoColumnWidth} from '../detailColumn';
import type {ObservableValue} from '../ObservableValue';
import {createSheetCommands, type Presentation, type StackCommands} from '../StackCommands';
import type {StackEntry} from '../stackEntries';
import {createModalLayout, createScreenLayout, createSheetLayout, getTabStackId, type ScreenOrigin} from './layouts';

export const WITHOUT_POP_ANIMATION = {animations: {pop: {enabled: false}}};

export function switchToTab(tabName: TabName): void {
    const stackId = getTabStackId(tabName);
    Navigation.mergeOptions(stackId, {bottomTabs: {currentTabId: stackId}});
}

function presentScreen(componentId: string, route: Route, origin: ScreenOrigin): Promise<string> {
    switch (origin.presentation) {
        case 'modal':
            return Navigation.showModal(createModalLayout({route, origin}));
        case 'sheet':
            return Navigation.showModal(createSheetLayout({route, origin}));
        default:
            return Navigation.push(componentId, createScreenLayout({route, origin}));
    }
}

/** The commands of a root screen, with `getOverrides` applied. The screens that they open get the result as opener. */
function createCommands(
    componentId: string,
    isInModal: boolean,
    getOverrides?: (defaults: StackCommands) => Partial<StackCommands>,
): StackCommands {
    let isOpening = false;

    async function openScreen(route: Route, presentation: Presentation): Promise<void> {
        // A double tap would otherwise open the screen twice.
        if (isOpening) {
            return;
        }
        isOpening = true;
        Keyboard.dismiss();
        const origin = {presentation, opener: commands, isInModal: isInModal || presentation !== 'push'};
        try {
            await presentScreen(componentId, route, origin);
        } finally {
            isOpening = false;
        }
    }

    const defaults: StackCommands = {
        push: route => openScreen(route, 'push'),
        replace: route => openScreen(route, 'push'),
        openDetail: route => commands.push(route),
        showModal: route => openScreen(route, 'modal'),
        showSheet: route => openScreen(route, 'sheet'),
        close: () => {},
        closeModal: () => {},
        popToRoot: () => Navigation.popToRoot(componentId),
        selectTab: () => {},
    };
    const commands = {...defaults, ...getOverrides?.(defaults)};
    return commands;
}

export function createTabCommands(componentId: string, details: ObservableValue<StackEntry[]>): StackCommands {
    return createCommands(componentId, false, defaults => ({
        openDetail: route =>
            isTwoColumnWidth()
                ? fillDetailColumn(details.getValue(), details.updateValue, route)
                : defaults.push(route),
        popToRoot: () => {
            details.setValue([]);
            defaults.popToRoot();
        },
        selectTab: async tabName => {
            await Navigation.popToRoot(componentId, WITHOUT_POP_ANIMATION);
            switchToTab(tabName);
        },
    }));
}

function getOpenedScreenOverrides(
    componentId: string,
    origin: ScreenOrigin,
    defaults: StackCommands,
): Partial<StackCommands> {
    const {presentation, opener, isInModal} = origin;
    const isPushed = presentation === 'push';
    let closePromise: Promise<string> | undefined;

    // iOS refuses to present a screen while another is being dismissed.
    async function closeThen(command?: () => void): Promise<void> {
        Keyboard.dismiss();
        closePromise ??= isPushed
            ? Navigation.pop(componentId, command && WITHOUT_POP_ANIMATION)
            : Navigation.dismissModal(componentId);
        // It rejects if the user has already left the screen with the native Back button or a swipe.
        const [{status}] = await Promise.allSettled([closePromise]);
        if (status === 'fulfilled') {
            command?.();
        }
    }

    /** The first screen of a stack closes the whole stack, so a pushed screen only passes `command` down. */
    function leaveStackThen(command: () => void): void {
        if (isPushed) {
            command();
        } else {
            closeThen(command);
        }
    }

    /** After `close()`, the opener runs the command. */
    function bindOpenCommand(name: 'push' | 'showModal' | 'showSheet'): (route: Route) => void {
        return route => (closePromise ? closeThen(() => opener[name](route)) : defaults[name](route));
    }

    return {
        push: bindOpenCommand('push'),
        showModal: bindOpenCommand('showModal'),
        showSheet: bindOpenCommand('showSheet'),
        replace: route =>
            isPushed
                ? closeThen(() => opener.push(route))
                : Navigation.setStackRoot(componentId, createScreenLayout({route, origin})),
        openDetail: route => (isInModal ? leaveStackThen(() => opener.openDetail(route)) : defaults.openDetail(route)),
        close: () => closeThen(),
        closeModal: () => (presentation === 'modal' ? closeThen() : leaveStackThen(opener.closeModal)),
        popToRoot: () => leaveStackThen(opener.popToRoot),
        selectTab: tabName => leaveStackThen(() => opener.selectTab(tabName)),
        ...(presentation === 'sheet' && createSheetCommands(opener, closeThen)),
    };
}

export function createScreenCommands(componentId: string, origin: ScreenOrigin | undefined): StackCommands {
    return origin
        ? createCommands(componentId, origin.isInModal, defaults =>
              getOpenedScreenOverrides(componentId, origin, defaults),
          )
        : createCommands(componentId, false);
}
