import {type Layout, type Options, OptionsModalPresentationStyle} from 'react-native-navigation';

import type {Route, TabName} from '../../definitions/Route';
import {i18n} from '../../locales';
import {isTwoColumnWidth} from '../detailColumn';
import {type RootName, STACK_ROOT_ROUTES, TAB_ICONS, TAB_NAMES} from '../roots';
import type {Presentation, StackCommands} from '../StackCommands';
import {barIcons} from './barIcons';

/** How a screen was opened, and the commands of the screen that opened it. */
export interface ScreenOrigin {
    presentation: Presentation;
    opener: StackCommands;
    isInModal: boolean;
}

export interface NativeScreenProps {
    route: Route;
    /** Undefined for the first screen of a root. */
    origin?: ScreenOrigin;
}

export const TRANSPARENT_OPTIONS: Options = {
    layout: {backgroundColor: 'transparent', componentBackgroundColor: 'transparent'},
    statusBar: {drawBehind: true, backgroundColor: 'transparent'},
};

export function getTabStackId(tabName: TabName): string {
    return `${tabName}Tab`;
}

export function createScreenLayout(passProps: NativeScreenProps): Layout {
    const options = {bottomTabs: {visible: false}, topBar: {visible: passProps.origin !== undefined}};
    return {component: {name: 'Screen', passProps, options}};
}

export function createModalLayout(passProps: NativeScreenProps): Layout {
    const {formSheet, fullScreen} = OptionsModalPresentationStyle;
    return {
        stack: {
            children: [createScreenLayout(passProps)],
            options: {
                modalPresentationStyle: isTwoColumnWidth() ? formSheet : fullScreen,
                modal: {swipeToDismiss: false},
            },
        },
    };
}

/** A transparent modal, not an overlay: on iOS an overlay's window would cover system pickers and share sheets. */
export function createSheetLayout(passProps: NativeScreenProps): Layout {
    const options: Options = {
        ...TRANSPARENT_OPTIONS,
        modalPresentationStyle: OptionsModalPresentationStyle.overCurrentContext,
        animations: {showModal: {enabled: false}, dismissModal: {enabled: false}},
    };
    return {component: {name: 'Sheet', passProps, options}};
}

function createTabLayout(tabName: TabName): Layout {
    const id = getTabStackId(tabName);
    return {
        stack: {
            id,
            children: [{component: {name: 'Tab', passProps: {tabName}}}],
            options: {
                bottomTab: {testID: id, text: i18n.t(`navigation:tabs.${tabName}`), icon: barIcons[TAB_ICONS[tabName]]},
            },
        },
    };
}

export function createRootLayout(rootName: RootName): Layout {
    switch (rootName) {
        case 'loading':
            return {component: {name: 'Launch'}};
        case 'main':
            return {bottomTabs: {children: TAB_NAMES.map(createTabLayout)}};
        default:
            return {stack: {children: [createScreenLayout({route: STACK_ROOT_ROUTES[rootName]})]}};
    }
}
