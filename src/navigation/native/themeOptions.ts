import {Navigation, type Options} from 'react-native-navigation';

import type {AppTheme} from '../../styles/AppTheme';
import {barIcons} from './barIcons';

export const BACK_BUTTON_ID = 'RNN.back';
export const TOP_BAR_TEST_ID = 'TopBar';

export function getScreenOptions({colors, statusBarStyle, typography}: AppTheme): Options {
    const {topBarTitle, caption} = typography;
    return {
        layout: {backgroundColor: colors.background, componentBackgroundColor: colors.background},
        statusBar: {style: statusBarStyle, backgroundColor: colors.topBar},
        navigationBar: {backgroundColor: colors.tabBar},
        topBar: {
            testID: TOP_BAR_TEST_ID,
            background: {color: colors.topBar},
            noBorder: true,
            elevation: 0,
            title: {
                alignment: 'center',
                color: colors.onTopBar,
                fontFamily: topBarTitle.fontFamily,
                fontSize: topBarTitle.fontSize,
            },
            subtitle: {
                alignment: 'center',
                color: colors.onTopBarSecondary,
                fontFamily: caption.fontFamily,
                fontSize: caption.fontSize,
            },
            backButton: {
                id: BACK_BUTTON_ID,
                testID: BACK_BUTTON_ID,
                icon: barIcons['chevron-left'],
                color: colors.onTopBar,
                showTitle: false,
                // The long-press menu of iOS would pop screens without asking about unsaved changes.
                enableMenu: false,
            },
        },
    };
}

export function getTabOptions({colors, typography}: AppTheme): Options {
    return {
        bottomTabs: {backgroundColor: colors.tabBar, titleDisplayMode: 'alwaysShow'},
        bottomTab: {
            iconColor: colors.tabInactive,
            textColor: colors.tabInactive,
            selectedIconColor: colors.tabActive,
            selectedTextColor: colors.tabActive,
            badgeColor: colors.accent,
            fontFamily: typography.tabLabel.fontFamily,
            fontSize: typography.tabLabel.fontSize,
            selectedFontSize: typography.tabLabel.fontSize,
        },
    };
}

/** Styles the screens that open later. Default options do not reach those that are open. */
export function setDefaultTheme(theme: AppTheme): void {
    Navigation.setDefaultOptions({...getScreenOptions(theme), ...getTabOptions(theme)});
}
