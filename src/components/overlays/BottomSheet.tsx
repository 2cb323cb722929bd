import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {IconButton} from '../buttons/IconButton';
import {BottomActionBar, type FooterProps} from '../layout/BottomActionBar';
import {KeyboardAvoider} from '../layout/KeyboardAvoider';
import {Scrim} from './Scrim';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';
import {SheetScrollView} from './SheetScrollView';
import {useSheetMotion} from './useSheetMotion';

interface BottomSheetProps extends SheetHeaderProps, FooterProps {
    /** Accessible name of a sheet without `title`. */
    label?: string;
    /** Pass false when the body is a `ScreenList`. The sheet then takes its full height. */
    scroll?: boolean;
    onClose: () => void;
    children: ReactNode;
}

export function BottomSheet({
    title,
    cuisine,
    label = title,
    scroll = true,
    onClose,
    children,
    ...footerProps
}: BottomSheetProps): ReactElement {
    const {t} = useTranslation();
    const {spacing} = useAppTheme();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {translateY, dragHandlers} = useSheetMotion(onClose);
    return (
        <KeyboardAvoider behavior="padding" style={[styles.overlay, {paddingTop: insets.top + spacing.xxl}]}>
            <Scrim onPress={onClose} />
            <Animated.View
                role="dialog"
                aria-modal
                aria-label={label}
                onAccessibilityEscape={onClose}
                style={[styles.sheet, !scroll && styles.fill, {transform: [{translateY}]}]}>
                <View {...dragHandlers}>
                    <SheetHeader title={title} cuisine={cuisine} />
                </View>
                <View style={styles.close}>
                    <IconButton
                        round
                        icon="x"
                        variant={cuisine ? 'surface' : 'soft'}
                        label={t('actions.close')}
                        onPress={onClose}
                    />
                </View>
                {scroll ? (
                    <SheetScrollView style={[styles.body, !cuisine && styles.bodyBelowTitle]}>
                        {children}
                    </SheetScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                <BottomActionBar {...footerProps} />
            </Animated.View>
        </KeyboardAvoider>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes, spacing}) => ({
    overlay: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.maxSheetWidth,
        overflow: 'hidden',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderTopWidth: borderWidths.tile,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    fill: {flex: 1},
    close: {position: 'absolute', top: spacing.lg, right: spacing.screenPadding},
    body: {gap: spacing.cardGap, padding: spacing.screenPadding},
    bodyBelowTitle: {paddingTop: spacing.xs},
}));
