import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {BottomActionBar, type FooterProps} from './BottomActionBar';
import {KEYBOARD_COVERS_SCREEN, KeyboardAvoider} from './KeyboardAvoider';
import {useContentStyles} from './useContentStyles';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface ScreenProps extends FooterProps {
    /** Pinned above the body, without padding. */
    header?: ReactNode;
    /** Pass false when the body is a `ScreenList`, which scrolls and pads itself. */
    scroll?: boolean;
    onRefresh?: RefreshHandler;
    children: ReactNode;
}

export function Screen({header, scroll = true, onRefresh, children, ...footerProps}: ScreenProps): ReactElement {
    const {spacing} = useAppTheme();
    const styles = useStyles();
    const {column, padding} = useContentStyles();
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);
    const [footerHeight, setFooterHeight] = useState(0);
    const safeArea = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};

    // A list shrinks above the keyboard. A scrolling body insets itself, and only its footer moves.
    return (
        <KeyboardAvoider isActive={!scroll} behavior="padding" style={[styles.screen, safeArea]}>
            {header ? <View style={column}>{header}</View> : null}
            {scroll ? (
                <KeyboardAwareScrollView
                    enabled={KEYBOARD_COVERS_SCREEN}
                    bottomOffset={footerHeight - insets.bottom + spacing.section}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refreshControl}
                    contentContainerStyle={[column, padding, styles.content]}>
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={[column, styles.body]}>{children}</View>
            )}
            <KeyboardAvoider
                isActive={scroll}
                behavior="position"
                onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
                <BottomActionBar {...footerProps} />
            </KeyboardAvoider>
        </KeyboardAvoider>
    );
}

const useStyles = makeStyles(({colors, spacing}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    content: {flexGrow: 1, gap: spacing.cardGap},
}));
