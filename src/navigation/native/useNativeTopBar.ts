import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigation, type OptionsTopBarButton} from 'react-native-navigation';

import type {TopBar, TopBarButton} from '../../definitions/TopBar';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useHasBeenTrue} from '../../hooks/useHasBeenTrue';
import {selectIsContentHidden} from '../../store/lockSelectors';
import type {AppTheme} from '../../styles/AppTheme';
import {useAppTheme} from '../../styles/useAppTheme';
import {barIcons} from './barIcons';
import {BACK_BUTTON_ID, getScreenOptions, setDefaultTheme} from './themeOptions';

const EMPTY_TOP_BAR: TopBar = {title: ''};

function toNativeButton(button: TopBarButton, {colors, sizes}: AppTheme): OptionsTopBarButton {
    if (button.hasBadge) {
        // Native bar buttons have no badge, so React draws this one and handles its presses.
        const size = {width: sizes.touchTarget, height: sizes.touchTarget};
        return {id: `${button.icon}-badge`, component: {name: 'TopBarButton', passProps: {button}, ...size}};
    }
    return {
        id: button.icon,
        icon: barIcons[button.icon],
        text: button.label,
        accessibilityLabel: button.label,
        color: colors.onTopBar,
        showAsAction: 'always',
    };
}

function useThemeOptions(componentId: string, hasTopBar: boolean): void {
    const theme = useAppTheme();
    useEffect(() => {
        const options = getScreenOptions(theme);
        setDefaultTheme(theme);
        Navigation.mergeOptions(componentId, {
            ...options,
            statusBar: hasTopBar
                ? options.statusBar
                : {style: theme.colorScheme === 'dark' ? 'light' : 'dark', backgroundColor: theme.colors.background},
        });
    }, [componentId, hasTopBar, theme]);
}

/**
 * Keeps the native top bar and status bar in step with `screenTopBar`, the theme, the language and the lock. An undefined
 * `screenTopBar` hides the bar. Pushed screens pass `onBackPress`, which is called while `popStackOnPress` is false.
 */
export function useNativeTopBar(componentId: string, screenTopBar: TopBar | undefined, onBackPress?: () => void): void {
    const topBar = useAppSelector(selectIsContentHidden) && screenTopBar ? EMPTY_TOP_BAR : screenTopBar;
    const {t} = useTranslation('navigation');
    const theme = useAppTheme();
    const hasBackButton = onBackPress !== undefined;
    // iOS switches to its two-line title even for an empty subtitle, so that is sent only to clear an earlier one.
    const hasHadSubtitle = useHasBeenTrue(Boolean(topBar?.subtitle));
    useThemeOptions(componentId, topBar !== undefined);

    useEffect(() => {
        const leftButtons = topBar?.leftButton ? [toNativeButton(topBar.leftButton, theme)] : [];
        Navigation.mergeOptions(componentId, {
            topBar: {
                visible: topBar !== undefined,
                animate: false,
                title: {text: topBar?.title ?? ''},
                ...(hasHadSubtitle && {subtitle: {text: topBar?.subtitle ?? ''}}),
                ...(hasBackButton ? {backButton: {accessibilityLabel: t('back')}} : {leftButtons}),
                // Native bars place the first button at the right edge.
                rightButtons: (topBar?.rightButtons ?? []).map(button => toNativeButton(button, theme)).reverse(),
            },
        });
    }, [componentId, hasBackButton, hasHadSubtitle, t, theme, topBar]);

    useEffect(() => {
        const subscription = Navigation.events().registerNavigationButtonPressedListener(event => {
            if (event.componentId === componentId) {
                const buttons = [topBar?.leftButton, ...(topBar?.rightButtons ?? [])];
                const pressedButton = buttons.find(button => button?.icon === event.buttonId);
                (event.buttonId === BACK_BUTTON_ID ? onBackPress : pressedButton?.onPress)?.();
            }
        });
        return () => subscription.remove();
    }, [componentId, onBackPress, topBar]);
}
