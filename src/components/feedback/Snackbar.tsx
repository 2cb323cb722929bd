import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {useTransitionValue} from '../../styles/useTransitionValue';
import {AppText} from '../AppText';
import {Touchable} from '../buttons/Touchable';
import {useAnnouncement} from './useAnnouncement';

interface SnackbarProps {
    message: string;
    action?: {label: string; onPress: () => void};
}

export function Snackbar({message, action}: SnackbarProps): ReactElement {
    const styles = useStyles();
    const opacity = useTransitionValue(1, 'stateChange', 0);
    useAnnouncement(message);
    return (
        <Animated.View style={[styles.snackbar, {opacity}]}>
            <AppText role="alert" variant="label" color="onInverse" style={styles.message}>
                {message}
            </AppText>
            {action && (
                <Touchable onPress={() => action.onPress()} style={styles.action}>
                    <AppText variant="bodyStrong" color="onInverse" style={styles.actionLabel}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </Animated.View>
    );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
    snackbar: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxSheetWidth,
        padding: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: colors.surfaceInverse,
    },
    message: {flex: 1, padding: spacing.md},
    action: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md},
    actionLabel: {textDecorationLine: 'underline'},
}));
